import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useConfirm } from "../../contexts/DialogContext.js";
import useAction from "../../contexts/useAction.js";
import useSignal from "../../contexts/useSignal.js";
import VaultProgress from "./VaultProgress.jsx";

/** Shows the vault's work on every screen, and tells of a move that a kill cut off. */
export default function VaultWatcher() {
  const { t } = useTranslation("vault");
  const { notes } = useCollection().vault;
  const { wasInterrupted } = useSignal(notes);
  const confirm = useConfirm();

  const [tell] = useAction(async () => {
    const wording = { title: t("move.interruptedTitle"), message: t("move.interrupted") };
    await confirm({ ...wording, cancelLabel: null });
    await notes.update({ wasInterrupted: false });
  });

  useEffect(() => {
    if (wasInterrupted) tell();
  }, [wasInterrupted, tell]);

  return <VaultProgress />;
}
