import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../../../contexts/DialogContext.js";

/** Covers every way out: the chevron, Android's Back and iOS's swipe. */
export default function useAskBeforeDiscarding(hasWork) {
  const { t } = useTranslation("capsules");
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasWork, async ({ data }) => {
    const discards = await confirm({
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("discard.confirm"),
      cancelLabel: t("discard.cancel")
    });
    if (discards) navigation.dispatch(data.action);
  });
}
