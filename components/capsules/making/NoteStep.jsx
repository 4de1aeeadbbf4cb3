import { useTranslation } from "react-i18next";
import { MAX_NOTE_LENGTH } from "../../../constants/limits.js";
import { isNoteTooLong } from "../../../gallery/capsules/limits.js";
import TextField from "../../common/TextField.jsx";
import ChosenPrints from "./ChosenPrints.jsx";

export default function NoteStep({ note, photoIds, onChange }) {
  const { t } = useTranslation("capsules");
  return (
    <>
      <TextField
        multiline
        label={t("note.label")}
        placeholder={t("note.placeholder")}
        hint={t("note.hint")}
        limit={MAX_NOTE_LENGTH}
        error={isNoteTooLong(note) && t("errors.note_too_long", { limit: MAX_NOTE_LENGTH })}
        value={note}
        onChangeText={onChange}
      />
      <ChosenPrints photoIds={photoIds} />
    </>
  );
}
