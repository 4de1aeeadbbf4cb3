export { default } from "../../components/screenshots/ScreenshotsScreen.jsx";
