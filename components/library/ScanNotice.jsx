import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, shadow, space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useAction from "../../contexts/useAction.js";
import useLiveInFront from "../../contexts/useLiveInFront.js";
import Banner from "../common/Banner.jsx";
import ProgressBar from "../common/ProgressBar.jsx";
import Text from "../common/Text.jsx";

/**
 * Progress while a scan brings photos in, or word that it failed. Both keep to the foot of the grid,
 * so no row moves. The routine check of a library that is already known passes unseen.
 */
export default function ScanNotice() {
  const { t } = useTranslation("library");
  const { library } = useCollection();
  const [retry, isRetrying] = useAction(library.refresh);
  const status = useLiveInFront(
    useCallback(() => {
      const { phase, total } = library.scanStatus.value;
      const isFinding =
        phase === "scanning" && total > library.photos().length + library.trashedAt.ids().length;
      return phase === "failed" || isFinding ? library.scanStatus.value : null;
    }, [library])
  );
  if (!status) return null;

  if (status.phase === "failed") {
    return (
      <Banner
        inset
        tone="warning"
        busy={isRetrying}
        message={t("scan.incomplete")}
        action={{ label: t("scan.retry"), onPress: retry }}
      />
    );
  }

  const { listed, total } = status;
  return (
    <View style={styles.progress}>
      <Text variant="caption" strong centered>
        {t("scan.progress", { listed, total })}
      </Text>
      <ProgressBar value={listed} total={total} label={t("scan.looking")} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    position: "absolute",
    left: space.gutter,
    right: space.gutter,
    bottom: space.m,
    gap: space.s,
    padding: space.m,
    borderRadius: radius.chip,
    backgroundColor: colors.card,
    pointerEvents: "none",
    ...shadow.raised
  }
});
