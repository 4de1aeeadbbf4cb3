import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useConfirm } from "../../contexts/DialogContext.js";
import { useGallery } from "../../contexts/GalleryContext.js";
import useAction from "../../contexts/useAction.js";
import useSignal from "../../contexts/useSignal.js";
import describeError from "../../utils/describeError.js";
import Button from "../common/Button.jsx";
import MascotMessage from "../common/MascotMessage.jsx";
import Page from "../common/Page.jsx";
import StrandedVaultOffer from "../vault/StrandedVaultOffer.jsx";

export default function StorageFailure() {
  const { t } = useTranslation();
  const gallery = useGallery();
  const confirm = useConfirm();
  const { error } = useSignal(gallery.status);

  const [startAfresh] = useAction(async () => {
    const isSure = await confirm({
      title: t("afresh.title"),
      message: t("afresh.message"),
      confirmLabel: t("afresh.confirm")
    });
    if (isSure) await gallery.startAfresh();
  });

  return (
    <Page scrolls contentStyle={styles.middle}>
      <MascotMessage
        mood="sleepy"
        title={t("couldNotOpen")}
        message={`${describeError(error, t)} ${t("photosAreSafe")}`}
        action={{ label: t("retry"), onPress: gallery.reopen }}
      />
      <StrandedVaultOffer message={t("vault:stranded.intact")} />
      {error?.details?.database && (
        <Button kind="text" label={t("afresh.label")} onPress={startAfresh} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: "center" }
});
