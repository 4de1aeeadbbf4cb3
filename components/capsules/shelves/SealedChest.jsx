import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { capsulePaints } from "../../../constants/capsules.js";
import { space } from "../../../constants/layout.js";
import paper, { paperShadow } from "../../../constants/paper.js";
import useFormat from "../../../contexts/useFormat.js";
import Text from "../../common/Text.jsx";
import Touchable from "../../common/Touchable.jsx";
import { tiltOf } from "../../paper/byHand.js";
import Niche from "../Niche.jsx";

/** A locked chest, with its date on a tag that hangs from the shelf. */
export default function SealedChest({ capsule, onPress }) {
  const { t } = useTranslation("capsules");
  const date = useFormat().date(capsule.dueAt);
  return (
    <Touchable aria-label={t("opensOnDate", { date })} onPress={onPress} style={styles.chest}>
      <Niche delay={capsule.delay} style={styles.niche} />
      <View style={styles.strings} />
      <View style={[styles.tag, { transform: [{ rotate: `${tiltOf(capsule.id, 3)}deg` }] }]}>
        <Text variant="caption" color="secondText" centered maxFontSizeMultiplier={1.5}>
          {t("opensOn")}
        </Text>
        <Text variant="hand" centered maxFontSizeMultiplier={1.4}>
          {date}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chest: { alignItems: "center" },
  niche: { width: "100%", maxWidth: 200 },
  strings: {
    width: 64,
    height: space.m,
    marginBottom: -space.xs,
    borderColor: capsulePaints.plankEdge,
    borderLeftWidth: 1.5,
    borderRightWidth: 1.5
  },
  tag: {
    minWidth: "76%",
    paddingHorizontal: 6,
    paddingTop: 6,
    paddingBottom: space.hair,
    borderRadius: space.xs,
    backgroundColor: paper.label,
    ...paperShadow.print
  }
});
