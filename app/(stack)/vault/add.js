export { default } from "../../../components/vault/AddToVaultScreen.jsx";
