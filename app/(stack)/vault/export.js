export { default } from "../../../components/vault/ExportAllScreen.jsx";
