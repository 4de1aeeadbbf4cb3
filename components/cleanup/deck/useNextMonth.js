import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCollection } from "../../../contexts/CollectionContext.js";
import useFormat from "../../../contexts/useFormat.js";
import useLive from "../../../contexts/useLive.js";

/** A `Button`'s props for going on to the next unfinished month, if there is one. */
export default function useNextMonth(pileKey) {
  const { t } = useTranslation("cleanup");
  const router = useRouter();
  const format = useFormat();
  const { cleanup } = useCollection();
  const next = useLive(() => cleanup.monthAfter(pileKey), [cleanup, pileKey]);
  return (
    next && {
      label: t("summary.next", { month: format.month(next) }),
      onPress: () => router.setParams({ pile: next })
    }
  );
}
