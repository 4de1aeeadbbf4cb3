export { default } from "../../../components/vault/ChangePinScreen.jsx";
