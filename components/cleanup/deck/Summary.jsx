import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";
import { radius, space } from "../../../constants/layout.js";
import useFormat from "../../../contexts/useFormat.js";
import useLive from "../../../contexts/useLive.js";
import { DELETED, KEPT } from "../../../gallery/cleanup/review.js";
import Button from "../../common/Button.jsx";
import Card from "../../common/Card.jsx";
import Mascot from "../../common/Mascot.jsx";
import Text from "../../common/Text.jsx";
import useTotalWords from "../useTotalWords.js";
import useNextMonth from "./useNextMonth.js";

const APPEAR = { animationName: { from: { opacity: 0 } }, animationDuration: 240 };
// On a shorter screen the mascot steps aside, so that both buttons show without scrolling.
const ROOMY_HEIGHT = 740;
const MASCOT = { roomy: 136, aside: 64 };

/** The end of a pile. Its figures are the pile's share of the trash, from any sitting. */
export default function Summary({ pile }) {
  const { t } = useTranslation("cleanup");
  const router = useRouter();
  const format = useFormat();
  const inWords = useTotalWords();
  const nextMonth = useNextMonth(pile.key);
  const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const deleted = useLive(() => pile.total(DELETED), [pile]);
  const keptCount = useLive(() => pile.total(KEPT).count, [pile]);

  return (
    <Animated.View style={[styles.summary, APPEAR]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={[styles.head, !isRoomy && styles.aside]}>
          <Mascot mood="open" size={isRoomy ? MASCOT.roomy : MASCOT.aside} />
          <Text role="heading" variant="heading" centered={isRoomy} style={styles.title}>
            {t("summary.title")}
          </Text>
        </View>
        <Card style={styles.card}>
          <View style={styles.figures}>
            <Figure name="kept" color="keep" value={format.count(keptCount)} />
            <Figure name="deleted" color="accent" value={format.count(deleted.count)} />
            {deleted.count > 0 && <Figure name="freed" value={inWords.size(deleted)} />}
          </View>
          {deleted.count > 0 && (
            <Text variant="caption" color="secondText" centered>
              {t("summary.space")}
            </Text>
          )}
        </Card>
        <View style={styles.buttons}>
          {nextMonth && <Button {...nextMonth} />}
          <Button
            kind="soft"
            label={t("summary.openTrash")}
            onPress={() => router.navigate("/trash")}
          />
        </View>
      </ScrollView>
    </Animated.View>
  );
}

function Figure({ name, value, color }) {
  const { t } = useTranslation("cleanup");
  return (
    <View accessible testID={name} style={styles.figure}>
      <Text variant="title" color={color} centered>
        {value}
      </Text>
      <Text variant="caption" color="secondText" centered>
        {t(`summary.${name}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: space.l,
    paddingHorizontal: space.list,
    paddingVertical: space.s
  },
  head: { alignItems: "center", justifyContent: "center", gap: space.s },
  aside: { flexDirection: "row" },
  title: { flexShrink: 1 },
  card: { gap: space.m, padding: space.m, borderRadius: radius.band },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
  figure: { flexGrow: 1, maxWidth: "100%" },
  buttons: { gap: space.s }
});
