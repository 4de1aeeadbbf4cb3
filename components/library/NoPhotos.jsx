import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import useAction from "../../contexts/useAction.js";
import useLive from "../../contexts/useLive.js";
import useSignal from "../../contexts/useSignal.js";
import EmptyState from "../common/EmptyState.jsx";
import Loading from "../common/Loading.jsx";

/** Why the library has nothing to show. */
export default function NoPhotos() {
  const { t } = useTranslation("library");
  const { library } = useCollection();
  const phase = useLive(() => library.scanStatus.value.phase, [library]);
  const isLimited = useSignal(library.access) === "limited";
  const [retry, isRetrying] = useAction(library.refresh);

  if (phase === "failed") {
    return (
      <EmptyState
        mood="sleepy"
        title={t("scan.failedTitle")}
        message={t("scan.failedMessage")}
        action={{ label: t("scan.retry"), busy: isRetrying, onPress: retry }}
      />
    );
  }
  if (phase !== "done") return <Loading message={t("scan.looking")} />;
  return (
    <EmptyState
      mood="open"
      title={t("empty.title")}
      message={t(isLimited ? "empty.limited" : "empty.message")}
    />
  );
}
