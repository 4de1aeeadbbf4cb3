import { startTransition, useState } from "react";
import useAndroidBack from "../../contexts/useAndroidBack.js";
import SearchBox from "../common/SearchBox.jsx";

/** Holds what is typed, so that a key redraws only the box at once and the results follow. */
export default function QueryBox({ label, onQuery }) {
  const [typed, setTyped] = useState("");

  function onChangeText(text) {
    setTyped(text);
    startTransition(() => onQuery(text.trim()));
  }

  useAndroidBack(typed !== "", () => onChangeText(""));
  return <SearchBox label={label} value={typed} onChangeText={onChangeText} />;
}
