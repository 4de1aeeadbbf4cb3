import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, shadow, space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useToasts } from "../../contexts/ToastContext.js";
import useSignal from "../../contexts/useSignal.js";
import Card from "../common/Card.jsx";
import GlyphButton from "../common/GlyphButton.jsx";
import Mascot from "../common/Mascot.jsx";
import ProgressBar from "../common/ProgressBar.jsx";
import Text from "../common/Text.jsx";

/** Floats over any screen while photos go in or out, so that the owner need not wait for it. */
export default function VaultProgress() {
  const { t } = useTranslation("vault");
  const { vault } = useCollection();
  const progress = useSignal(vault.progress);
  const { barHeights, dismiss } = useToasts();
  const bars = Object.values(useSignal(barHeights));
  const bottom = Math.max(useSafeAreaInsets().bottom, ...bars);
  const isShown = Boolean(progress);

  // An earlier toast would lie over it.
  useEffect(() => {
    if (isShown) dismiss();
  }, [isShown, dismiss]);

  if (!isShown) return null;

  const { step, done = 1, total } = progress;
  const label = t(`progress.${step}`);
  return (
    <Card style={[styles.card, { bottom }]}>
      <Mascot mood="open" size={48} />
      <View style={styles.words}>
        <Text variant="small" strong aria-live="polite" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
        <ProgressBar value={done} total={total ?? 1} label={label} />
        {total > 1 && (
          <Text variant="caption" color="secondText" maxFontSizeMultiplier={1.4}>
            {t("progress.count", { done, total })}
          </Text>
        )}
      </View>
      <GlyphButton icon="close" label={t("progress.stop")} onPress={vault.stop} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    margin: space.m,
    padding: space.m,
    borderRadius: radius.band,
    ...shadow.raised
  },
  words: { flex: 1, gap: space.xs }
});
