import { useTranslation } from "react-i18next";
import useFormat from "../../contexts/useFormat.js";

/** `inWords(total)` gives a total's size, and says so when that is not the whole of it. */
export default function useSizeWords() {
  const { t } = useTranslation("cleanup");
  const format = useFormat();

  return ({ bytes, unmeasured, unknown }) => {
    const size = format.bytes(bytes);
    if (unmeasured) return t(bytes ? "size.soFar" : "size.counting", { size });
    if (unknown) return t(bytes ? "size.atLeast" : "size.unknown", { size });
    return size;
  };
}
