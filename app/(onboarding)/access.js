export { default } from "../../components/onboarding/AccessScreen.jsx";
