import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { TRASH_DAYS } from "../../constants/limits.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useConfirm } from "../../contexts/DialogContext.js";
import { useServices } from "../../contexts/GalleryContext.js";
import { useToast } from "../../contexts/ToastContext.js";
import describeError from "../../utils/describeError.js";

/** Asks before a final removal where the system does not, and says how each one ended. */
export default function TrashWatcher() {
  const { t } = useTranslation("trash");
  const { trash } = useCollection();
  const { phone } = useServices();
  const confirm = useConfirm();
  const toast = useToast();

  const ask = useEffectEvent(({ count, isDue, answer }) => {
    confirm({
      title: t("question.title", { count }),
      message: t(isDue ? "question.due" : "question.message", { days: TRASH_DAYS }),
      confirmLabel: t("common:delete"),
      cancelLabel: t(isDue ? "common:notNow" : "common:cancel")
    }).then(answer);
  });

  const tell = useEffectEvent(({ deleted, kept, changed, error }) => {
    const sentences = [
      deleted && t("outcome.deleted", { count: deleted }),
      deleted && phone.os === "ios" && t("outcome.recentlyDeleted"),
      kept && t("outcome.kept", { count: kept }),
      changed && t("outcome.changed", { count: changed }),
      error && error.code !== "declined" && describeError(error, t)
    ].filter(Boolean);
    if (sentences.length) toast(sentences.join(" "));
  });

  useEffect(() => trash.question.subscribe((question) => question && ask(question)), [trash]);
  useEffect(() => trash.outcome.subscribe((outcome) => outcome && tell(outcome)), [trash]);
  return null;
}
