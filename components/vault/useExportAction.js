import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useConfirm } from "../../contexts/DialogContext.js";
import { useToast } from "../../contexts/ToastContext.js";
import describeError, { isCalledOff } from "../../utils/describeError.js";

export default function useExportAction() {
  const { t } = useTranslation("vault");
  const { vault } = useCollection();
  const confirm = useConfirm();
  const toast = useToast();

  function explain({ exported, damaged, stayed, error }) {
    const cause = error ? describeError(error, t) : t("export.notSaved");
    const lines = [
      exported && `${t("export.done", { count: exported })}.`,
      damaged && t("export.damaged", { count: damaged }),
      stayed && t("export.stayed", { count: stayed }),
      stayed && !isCalledOff(error) && cause
    ];
    const message = lines.filter(Boolean).join("\n\n");
    return confirm({ title: t("export.unfinished"), message, cancelLabel: null });
  }

  async function runUnasked(items) {
    const outcome = await vault.exportItems(items);
    const isWhole = !outcome.damaged && !outcome.stayed;
    if (isWhole) toast(t("export.done", { count: outcome.exported }));
    else await explain(outcome);
    return isWhole;
  }

  async function run(items) {
    const title = t("export.question", { count: items.length });
    const wording = { title, message: t("export.message"), confirmLabel: t("export.confirm") };
    return (await confirm(wording)) && runUnasked(items);
  }

  return { key: "export", icon: "image-move", label: t("export.action"), run, runUnasked };
}
