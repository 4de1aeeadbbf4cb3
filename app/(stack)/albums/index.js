export { default } from "../../../components/albums/ShelfScreen.jsx";
