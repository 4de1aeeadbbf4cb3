import { useState } from "react";
import { useTranslation } from "react-i18next";
import useAction from "../../contexts/useAction.js";
import describeError from "../../utils/describeError.js";
import SandiqError from "../../utils/SandiqError.js";
import Dialog from "../common/Dialog.jsx";
import TextField from "../common/TextField.jsx";

/** A short text. It stays open, with the reason beside the field, until `save` succeeds. */
export default function WritingDialog({ question, answer, overlay }) {
  const { title, label, limit, multiline, initial = "", confirmLabel, save } = question;
  const { t } = useTranslation("albums");
  const [text, setText] = useState(initial);
  const [refusal, setRefusal] = useState(null);
  const [isLeaving, setIsLeaving] = useState(false);

  const [submit, isSaving] = useAction(async () => {
    try {
      setIsLeaving(false);
      // It can still be pressed while it fades.
      if (overlay.visible) answer(await save(text));
    } catch (error) {
      if (!(error instanceof SandiqError)) throw error;
      setRefusal(describeError(error, t));
    }
  });

  function type(typed) {
    setText(typed);
    setRefusal(null);
    setIsLeaving(false);
  }

  function leave() {
    if (isSaving) return;
    if ([initial, ""].includes(text.trim())) overlay.onClose();
    else setIsLeaving(true);
  }

  // iOS shows one dialog at a time, so this one asks the second question too.
  const asking = isLeaving
    ? {
        title: t("discard.title"),
        confirmLabel: t("discard.confirm"),
        cancelLabel: t("discard.cancel"),
        onConfirm: overlay.onClose,
        onClose: () => setIsLeaving(false)
      }
    : { title, confirmLabel: confirmLabel ?? t("common:save"), onConfirm: submit, onClose: leave };

  return (
    <Dialog {...overlay} {...asking} busy={isSaving}>
      <TextField
        autoFocus
        label={label}
        value={text}
        limit={limit}
        multiline={multiline}
        error={refusal}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={type}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
