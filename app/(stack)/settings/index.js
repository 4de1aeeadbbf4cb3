export { default } from "../../../components/settings/SettingsScreen.jsx";
