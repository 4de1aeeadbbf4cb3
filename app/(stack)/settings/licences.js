export { default } from "../../../components/settings/LicencesScreen.jsx";
