export { default } from "../../../components/vault/BiometricsScreen.jsx";
