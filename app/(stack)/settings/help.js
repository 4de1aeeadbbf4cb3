export { default } from "../../../components/settings/HelpScreen.jsx";
