import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useToast } from "../../contexts/ToastContext.js";
import useAction from "../../contexts/useAction.js";
import { DELETE_WORD, isDeleteWord } from "../../gallery/account/deleteWord.js";
import Button from "../common/Button.jsx";
import MascotMessage from "../common/MascotMessage.jsx";
import Page from "../common/Page.jsx";
import TextField from "../common/TextField.jsx";
import TitleBar from "../common/TitleBar.jsx";

export default function EraseVault({ onBack }) {
  const { t } = useTranslation("vault");
  const { vault } = useCollection();
  const toast = useToast();
  const [word, setWord] = useState("");

  const [erase, isErasing] = useAction(async () => {
    await vault.erase();
    toast(t("erase.done"));
  });

  return (
    <Page scrolls header={<TitleBar title={t("title")} onBack={onBack} />}>
      <MascotMessage mood="searching" title={t("erase.title")} message={t("erase.message")} />
      <TextField
        label={t("settings:deletion.label", { word: DELETE_WORD })}
        hint={t("erase.hint")}
        value={word}
        onChangeText={setWord}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        label={t("erase.confirm")}
        disabled={!isDeleteWord(word)}
        busy={isErasing}
        onPress={erase}
      />
    </Page>
  );
}
