export { default } from "../../components/onboarding/SignInScreen.jsx";
