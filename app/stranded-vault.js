export { default } from "../components/vault/StrandedVaultScreen.jsx";
