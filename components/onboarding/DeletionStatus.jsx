import { useTranslation } from "react-i18next";
import { useGallery } from "../../contexts/GalleryContext.js";
import useAction from "../../contexts/useAction.js";
import useSignal from "../../contexts/useSignal.js";
import Banner from "../common/Banner.jsx";

/** Where the deletion of an account stands. It shows until the server has the request. */
export default function DeletionStatus({ inset }) {
  const { t } = useTranslation("onboarding");
  const { deletion } = useGallery().account;
  const status = useSignal(deletion.status);
  const [sendNow, isSending] = useAction(deletion.finish);
  if (!status) return null;

  const looks = {
    wiping: { busy: true },
    sending: {
      icon: "clock-outline",
      busy: isSending,
      action: { label: t("deletion.sendNow"), onPress: sendNow }
    },
    needsSignIn: { tone: "warning" },
    finished: { tone: "success" }
  };
  return <Banner inset={inset} message={t(`deletion.${status}`)} {...looks[status]} />;
}
