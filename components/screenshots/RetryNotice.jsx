import { useTranslation } from "react-i18next";
import { PENDING } from "../../constants/categories.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useAction from "../../contexts/useAction.js";
import useLive from "../../contexts/useLive.js";
import useSignal from "../../contexts/useSignal.js";
import Banner from "../common/Banner.jsx";

/** Why screenshots stay in Pending, with the way to move them on. */
export default function RetryNotice({ category }) {
  const { t } = useTranslation("screenshots");
  const { reading, sorting } = useCollection().screenshots;
  const { pausedBy, isBackingOff, failedCount, waitingCount } = useSignal(sorting.status);
  const unreadableCount = useLive(() => reading.status.value.unreadableCount, [reading]);
  const [retryAll] = useAction(() => Promise.all([sorting.retryAll(), reading.retryUnreadable()]));
  const [turnOn] = useAction(() => sorting.prefs.update({ isEnabled: true }));
  const isInPending = category === PENDING;

  const troubles = [
    !pausedBy && isBackingOff && t("retry.backingOff"),
    !pausedBy && failedCount > 0 && t("retry.failed", { count: failedCount }),
    isInPending && unreadableCount > 0 && t("retry.unreadable", { count: unreadableCount })
  ].filter(Boolean);

  return (
    <>
      {category && pausedBy === "off" && waitingCount > 0 && (
        <Banner
          inset
          message={t("off.message")}
          action={{ label: t("off.turnOn"), onPress: turnOn }}
        />
      )}
      {troubles.length > 0 && (
        <Banner
          inset
          tone="warning"
          message={troubles.join(" ")}
          action={{ label: t("retry.all"), onPress: retryAll }}
        />
      )}
    </>
  );
}
