export { default } from "../../components/cleanup/CleanupScreen.jsx";
