import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import colors from "../../constants/colors.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useFormat from "../../contexts/useFormat.js";
import useLiveInFront from "../../contexts/useLiveInFront.js";
import Banner from "../common/Banner.jsx";
import ProgressBar from "../common/ProgressBar.jsx";

function situationOf({ isBusy, isReadingAll, isReaderDown, finishesByItself }) {
  if (isBusy) return isReadingAll ? "readingAll" : "reading";
  if (isReaderDown) return "readerDown";
  // Only cloud-only originals are passed over while there is leave to read.
  return isReadingAll || finishesByItself ? "inCloud" : "unread";
}

/** How many screenshots are not fully read yet, so that search may miss their words. */
export default function ReadingNotice() {
  const { t } = useTranslation("screenshots");
  const format = useFormat();
  const { library, screenshots } = useCollection();
  const { reading } = screenshots;
  const status = useLiveInFront(
    useCallback(
      () => ({ ...reading.status.value, total: library.screenshots().length }),
      [reading, library]
    )
  );
  const { hasBegun, isBusy, finishesByItself, unreadCount, timeLeft, total } = status;
  if (!hasBegun || unreadCount === 0) return null;

  const situation = situationOf(status);
  const readAll = { label: t("reading.readAll"), onPress: reading.readAll };
  const actions = {
    reading: !finishesByItself && readAll,
    unread: readAll,
    readingAll: { label: t("reading.stop"), onPress: reading.stopReadingAll },
    readerDown: { label: t("common:retry"), onPress: reading.resume }
  };

  return (
    <Banner
      inset
      icon="text-recognition"
      message={t(`reading.${situation}`, { count: unreadCount, time: format.duration(timeLeft) })}
      action={actions[situation]}
    >
      {isBusy && (
        <ProgressBar
          value={total - unreadCount}
          total={total}
          label={t("reading.progress")}
          style={styles.progress}
        />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  progress: { backgroundColor: colors.card }
});
