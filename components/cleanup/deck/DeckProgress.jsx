import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../../constants/layout.js";
import useFormat from "../../../contexts/useFormat.js";
import useLive from "../../../contexts/useLive.js";
import { DELETED, KEPT, UNREVIEWED } from "../../../gallery/cleanup/review.js";
import ProgressBar from "../../common/ProgressBar.jsx";
import Text from "../../common/Text.jsx";

// One line always, so that the cards below never shift.
const LINE = { variant: "small", numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

/** Counts only what has been saved. */
function DeckProgress({ pile }) {
  const { t } = useTranslation("cleanup");
  const format = useFormat();
  const { reviewed, total, bytes } = useLive(
    () => ({
      reviewed: pile.total(KEPT, DELETED).count,
      total: pile.total(UNREVIEWED, KEPT, DELETED).count,
      bytes: pile.total(DELETED).bytes
    }),
    [pile]
  );

  return (
    <View style={styles.progress}>
      <ProgressBar value={reviewed} total={total} label={t("progressLabel")} />
      <View style={styles.figures}>
        <Text strong aria-live="polite" {...LINE}>
          {t("progress", { reviewed, total })}
        </Text>
        <Text adjustsFontSizeToFit color="secondText" style={styles.freed} {...LINE}>
          {reviewed === 0 && t("howTo")}
          {bytes > 0 && t("toFree", { size: format.bytes(bytes) })}
        </Text>
      </View>
    </View>
  );
}

export default memo(DeckProgress);

const styles = StyleSheet.create({
  progress: { gap: space.xs, paddingHorizontal: space.list },
  figures: { flexDirection: "row", gap: space.m },
  freed: { flex: 1, textAlign: "right" }
});
