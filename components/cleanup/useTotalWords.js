import { useTranslation } from "react-i18next";
import useFormat from "../../contexts/useFormat.js";

/** Words for a total of photos. Its size says so when it is not the whole. */
export default function useTotalWords() {
  const { t } = useTranslation("cleanup");
  const format = useFormat();

  function size({ bytes, unmeasured, unknown }) {
    const known = { size: format.bytes(bytes) };
    if (unmeasured) return t(bytes ? "size.soFar" : "size.counting", known);
    if (unknown) return t(bytes ? "size.atLeast" : "size.unknown", known);
    return known.size;
  }

  return {
    size,
    countAndSize: (total) => `${t("common:photos", { count: total.count })} · ${size(total)}`
  };
}
