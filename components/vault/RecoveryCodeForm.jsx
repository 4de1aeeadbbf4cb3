import { useState } from "react";
import { useTranslation } from "react-i18next";
import useAction from "../../contexts/useAction.js";
import { CODE_LENGTH, groupsOf } from "../../gallery/vault/recovery.js";
import describeError from "../../utils/describeError.js";
import Button from "../common/Button.jsx";
import Text from "../common/Text.jsx";
import TextField from "../common/TextField.jsx";
import useLock from "./useLock.js";

export default function RecoveryCodeForm({ onAccepted, onLost }) {
  const { t } = useTranslation("vault");
  const lock = useLock();
  const [typed, setTyped] = useState("");
  const [refusal, setRefusal] = useState(null);

  function edit(text) {
    setRefusal(null);
    // A number pad has no space key. Regrouping after an edit in the middle would move the cursor.
    setTyped(text.startsWith(typed) ? groupsOf(text).join(" ") : text);
  }

  const [submit, isChecking] = useAction(() =>
    lock.checkRecoveryCode(typed).then(() => onAccepted(typed), setRefusal)
  );

  return (
    <>
      <Text color="secondText" centered>
        {t("forgot.message")}
      </Text>
      <TextField
        multiline
        label={t("recovery.title")}
        hint={t("forgot.hint", { length: CODE_LENGTH })}
        error={refusal && describeError(refusal, t)}
        value={typed}
        onChangeText={edit}
        inputMode="numeric"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button label={t("common:continue")} busy={isChecking} onPress={submit} />
      <Button kind="text" label={t("forgot.noCode")} onPress={onLost} />
    </>
  );
}
