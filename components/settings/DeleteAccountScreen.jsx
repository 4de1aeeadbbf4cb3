import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useGallery } from "../../contexts/GalleryContext.js";
import useAction from "../../contexts/useAction.js";
import { DELETE_WORD, isDeleteWord } from "../../gallery/account/deleteWord.js";
import Button from "../common/Button.jsx";
import Page from "../common/Page.jsx";
import Points from "../common/Points.jsx";
import TextField from "../common/TextField.jsx";
import TitleBar from "../common/TitleBar.jsx";
import VaultLossWarning from "../vault/VaultLossWarning.jsx";

const POINTS = {
  phone: "cellphone-remove",
  server: "cloud-off-outline",
  photos: "image-check-outline"
};

export default function DeleteAccountScreen() {
  const { t } = useTranslation("settings");
  const { account } = useGallery();
  const [typed, setTyped] = useState("");
  const [refused, setRefused] = useState(null);

  const [submit, isDeleting] = useAction(() =>
    isDeleteWord(typed) ? account.deleteAccount() : setRefused(typed)
  );

  // The keyboard's Enter only closes it: nothing but the button deletes.
  return (
    <Page scrolls header={<TitleBar title={t("deletion.title")} />}>
      <Points icons={POINTS} wording="settings:deletion" />
      <VaultLossWarning />
      <TextField
        label={t("deletion.label", { word: DELETE_WORD })}
        hint={t("deletion.hint")}
        error={refused === typed && t("deletion.wrongWord", { word: DELETE_WORD })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Button label={t("deletion.confirm")} busy={isDeleting} onPress={submit} />
    </Page>
  );
}
