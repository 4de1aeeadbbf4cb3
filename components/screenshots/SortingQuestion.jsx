import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useAction from "../../contexts/useAction.js";
import useLive from "../../contexts/useLive.js";
import Button from "../common/Button.jsx";
import Card from "../common/Card.jsx";
import Text from "../common/Text.jsx";

/** Asked once, before any text leaves the phone. The answer is the Sorting switch in Settings. */
export default function SortingQuestion() {
  const { t } = useTranslation("screenshots");
  const { library, screenshots } = useCollection();
  const { prefs } = screenshots.sorting;
  const isOpen = useLive(
    () => prefs.value.isEnabled === null && library.screenshots().length > 0,
    [prefs, library]
  );
  const [answer] = useAction((isEnabled) => prefs.update({ isEnabled }));
  if (!isOpen) return null;

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {t("question.title")}
      </Text>
      <Text variant="small" color="secondText">
        {t("question.message")}
      </Text>
      <View style={styles.answers}>
        <Button
          kind="soft"
          label={t("question.no")}
          onPress={() => answer(false)}
          style={styles.answer}
        />
        <Button label={t("question.yes")} onPress={() => answer(true)} style={styles.answer} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, marginHorizontal: space.list, marginVertical: space.s },
  answers: { flexDirection: "row", flexWrap: "wrap", gap: space.s, marginTop: space.s },
  answer: { flexGrow: 1 }
});
