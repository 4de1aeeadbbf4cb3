import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useConfirm } from "../../contexts/DialogContext.js";
import { useServices } from "../../contexts/GalleryContext.js";
import { useToast } from "../../contexts/ToastContext.js";
import useFormat from "../../contexts/useFormat.js";
import { LARGEST_PHOTO } from "../../gallery/vault/copying.js";
import describeError, { isCalledOff } from "../../utils/describeError.js";
import useMoveQuestions from "./useMoveQuestions.js";

export default function useMoveToVaultAction() {
  const { t } = useTranslation("vault");
  const { phone } = useServices();
  const { vault } = useCollection();
  const { mayMove, mayDropMotion } = useMoveQuestions();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();

  const describeSkipped = ([reason, count]) =>
    t("move.skipped", {
      photos: t("common:photos", { count }),
      reason: t(`move.reasons.${reason}`, { size: format.bytes(LARGEST_PHOTO) })
    });

  /** A toast will do, unless it is the first move or something went wrong. */
  function tell({ moved, unconfirmed, skipped, error }, isFirst) {
    const count = moved + unconfirmed;
    const isCancelled = isCalledOff(error) || error?.code === "declined";
    if (!count && isCancelled) return toast(t("move.cancelled"));

    const title = count ? t("move.done", { count }) : t("move.nothingMoved");
    const copies = count ? t(`move.copies.${phone.os}`) : null;
    const troubles = [
      ...Object.entries(skipped).map(describeSkipped),
      unconfirmed && t("move.unconfirmed", { count: unconfirmed }),
      error && !isCancelled && describeError(error, t)
    ].filter(Boolean);
    if (count && !isFirst && !troubles.length) return toast(`${title}. ${copies}`);
    const message = [...troubles, copies].filter(Boolean).join("\n\n");
    return confirm({ title, message, cancelLabel: null });
  }

  async function run(ids) {
    const isFirst = !vault.notes.value.hasMoved;
    if (!(await mayMove(ids.length))) return false;
    const outcome = await vault.moveIn(ids, { mayDropMotion });
    await tell(outcome, isFirst);
    return outcome.moved + outcome.unconfirmed > 0;
  }

  return { key: "vault", icon: "lock-outline", label: t("move.action"), run };
}
