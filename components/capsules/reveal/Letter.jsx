import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { capsulePaints, letterFolds } from "../../../constants/capsules.js";
import { space } from "../../../constants/layout.js";
import paper, { paperShadow } from "../../../constants/paper.js";
import useFormat from "../../../contexts/useFormat.js";
import Banner from "../../common/Banner.jsx";
import Text from "../../common/Text.jsx";
import useMeasured from "../../common/useMeasured.js";
import useNote from "./useNote.js";
import WaxSeal from "./WaxSeal.jsx";

const LONGEST_IN_LARGE_HAND = 70;
// A taller sheet lies straighter, or its corners would leave the screen.
const TALLEST_AT_FULL_TILT = 500;

/** The note, on a sheet that has lain folded. With no note it is a slip with only the date. */
export default function Letter({ capsule, width }) {
  const { t } = useTranslation("capsules");
  const format = useFormat();
  const { note, retry } = useNote(capsule.id);
  const [{ height }, measure] = useMeasured();
  const transform = [{ rotate: `${-Math.min(1, TALLEST_AT_FULL_TILT / height)}deg` }];
  const sheetWidth = width - 2 * space.xl;

  if (retry) {
    return (
      <Banner
        inset
        tone="warning"
        message={t("reveal.noteUnread")}
        action={{ label: t("common:retry"), onPress: retry }}
        style={{ width: sheetWidth }}
      />
    );
  }
  if (note === undefined) return null;

  return (
    <View
      onLayout={measure}
      style={[styles.sheet, { transform }, note ? { width: sheetWidth } : { maxWidth: sheetWidth }]}
    >
      {note !== "" && (
        <>
          <LinearGradient {...letterFolds} style={StyleSheet.absoluteFill} />
          <Text
            selectable
            maxFontSizeMultiplier={1.5}
            variant={note.length > LONGEST_IN_LARGE_HAND ? "hand" : "handTitle"}
          >
            {note}
          </Text>
        </>
      )}
      <View style={styles.signature}>
        <View accessible style={styles.dated}>
          <Text variant="caption" color="secondText">
            {t("sealedOn")}
          </Text>
          <Text variant="hand" color="accent">
            {format.date(capsule.createdAt)}
          </Text>
        </View>
        <WaxSeal />
      </View>
      <View style={styles.tape} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    gap: space.m,
    marginTop: space.l,
    marginBottom: space.list,
    paddingHorizontal: space.xl,
    paddingTop: space.gutter,
    paddingBottom: space.l,
    borderRadius: space.hair,
    backgroundColor: paper.label,
    ...paperShadow.print
  },
  signature: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.s
  },
  dated: { flexShrink: 1 },
  tape: {
    position: "absolute",
    top: -space.m,
    alignSelf: "center",
    width: 96,
    height: space.xl,
    opacity: 0.75,
    backgroundColor: capsulePaints.tape,
    transform: [{ rotate: "3deg" }]
  }
});
