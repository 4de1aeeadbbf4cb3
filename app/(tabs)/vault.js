export { default } from "../../components/vault/VaultScreen.jsx";
