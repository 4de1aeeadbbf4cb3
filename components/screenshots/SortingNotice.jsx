import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useGallery } from "../../contexts/GalleryContext.js";
import useSignal from "../../contexts/useSignal.js";
import Banner from "../common/Banner.jsx";

const ICONS = { offline: "cloud-off-outline", wifi: "wifi-off", signIn: "account-alert-outline" };

/** Says what the sort queue is waiting for. */
export default function SortingNotice() {
  const { t } = useTranslation("screenshots");
  const { account } = useGallery();
  const { pausedBy, waitingCount } = useSignal(useCollection().screenshots.sorting.status);
  if (!ICONS[pausedBy] || waitingCount === 0) return null;

  return (
    <Banner
      inset
      icon={ICONS[pausedBy]}
      message={t(`paused.${pausedBy}`, { count: waitingCount })}
      action={pausedBy === "signIn" && { label: t("signIn"), onPress: account.askToSignIn }}
    />
  );
}
