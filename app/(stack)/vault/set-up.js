export { default } from "../../../components/vault/SetUpScreen.jsx";
