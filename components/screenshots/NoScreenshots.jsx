import { useTranslation } from "react-i18next";
import { PENDING } from "../../constants/categories.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useLive from "../../contexts/useLive.js";
import EmptyState from "../common/EmptyState.jsx";
import Loading from "../common/Loading.jsx";

function causeOf({ hasAny, query, category }) {
  if (!hasAny) return "none";
  if (query) return category ? "noMatchHere" : "noMatch";
  return category === PENDING ? "nonePending" : "noneHere";
}

export default function NoScreenshots({ query, category, isStillSearching }) {
  const { t } = useTranslation("screenshots");
  const { library } = useCollection();
  const hasAny = useLive(() => library.screenshots().length > 0, [library]);
  const scanPhase = useLive(() => library.scanStatus.value.phase, [library]);
  const isStillLooking = !hasAny && (scanPhase === "waiting" || scanPhase === "scanning");
  if (isStillSearching || isStillLooking) return <Loading />;

  const cause = causeOf({ hasAny, query, category });
  return (
    <EmptyState
      mood={query ? "searching" : "open"}
      title={t(`empty.${cause}.title`)}
      message={t(`empty.${cause}.message`)}
    />
  );
}
