import { useCollection } from "../../contexts/CollectionContext.js";
import useFormat from "../../contexts/useFormat.js";
import useLive from "../../contexts/useLive.js";
import Print from "../paper/Print.jsx";

/** A capsule's print. Only one that is still in the library can be opened, or shows its date. */
export default function KeptPrint({ id, isDated, onOpen, ...rest }) {
  const { library } = useCollection();
  const format = useFormat();
  const photo = useLive(() => library.photo(id), [library, id]);
  // A screenshot is too narrow to write on.
  const showsDate = isDated && photo && !photo.isScreenshot;
  return (
    <Print
      id={id}
      caption={showsDate && format.date(photo.takenAt)}
      onPress={photo && onOpen ? () => onOpen(id) : undefined}
      {...rest}
    />
  );
}
