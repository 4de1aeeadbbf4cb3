export { default } from "../../../components/vault/RecoveryCodeScreen.jsx";
