export { default } from "../../components/capsules/CapsulesScreen.jsx";
