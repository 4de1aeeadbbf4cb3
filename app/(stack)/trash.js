export { default } from "../../components/trash/TrashScreen.jsx";
