import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { space } from "../../../constants/layout.js";
import useFormat from "../../../contexts/useFormat.js";
import useLive from "../../../contexts/useLive.js";
import { DELETED, KEPT } from "../../../gallery/cleanup/review.js";
import Button from "../../common/Button.jsx";
import EmptyState from "../../common/EmptyState.jsx";
import Row from "../../common/Row.jsx";
import Section from "../../common/Section.jsx";
import Text from "../../common/Text.jsx";
import useSizeWords from "../useSizeWords.js";
import useNextMonth from "./useNextMonth.js";

const APPEAR = { animationName: { from: { opacity: 0 } }, animationDuration: 240 };

/** The end of a pile. Its figures are the pile's share of the trash, from any sitting. */
export default function Summary({ pile }) {
  const { t } = useTranslation("cleanup");
  const router = useRouter();
  const format = useFormat();
  const inWords = useSizeWords();
  const nextMonth = useNextMonth(pile.key);
  const deleted = useLive(() => pile.total(DELETED), [pile]);
  const keptCount = useLive(() => pile.total(KEPT).count, [pile]);
  const hasDeleted = deleted.count > 0;

  const figure = (name, icon, value) => (
    <Row
      accessible
      testID={name}
      icon={icon}
      label={t(`summary.${name}`)}
      end={
        <Text strong style={styles.value}>
          {value}
        </Text>
      }
    />
  );

  return (
    <Animated.View style={[styles.summary, APPEAR]}>
      <EmptyState mood="open" title={t("summary.title")}>
        <View style={styles.body}>
          <Section note={hasDeleted && t("summary.space")}>
            {figure("kept", "heart-outline", format.count(keptCount))}
            {hasDeleted && figure("deleted", "trash-can-outline", format.count(deleted.count))}
            {hasDeleted && figure("freed", "sd", inWords(deleted))}
          </Section>
          <View style={styles.buttons}>
            {nextMonth && <Button {...nextMonth} />}
            <Button
              kind="soft"
              label={t("summary.openTrash")}
              onPress={() => router.navigate("/trash")}
            />
          </View>
        </View>
      </EmptyState>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  body: { alignSelf: "stretch", gap: space.l, marginTop: space.s },
  buttons: { gap: space.s },
  value: { maxWidth: "45%", textAlign: "right" }
});
