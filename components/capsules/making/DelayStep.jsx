import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../../constants/colors.js";
import { radius, space } from "../../../constants/layout.js";
import { useServices } from "../../../contexts/GalleryContext.js";
import useFormat from "../../../contexts/useFormat.js";
import { DELAYS, dueAtFor } from "../../../gallery/capsules/dueDate.js";
import Card from "../../common/Card.jsx";
import Text from "../../common/Text.jsx";
import SelectionMark from "../../photo/SelectionMark.jsx";
import Niche from "../Niche.jsx";

export default function DelayStep({ delay: chosen, onChange }) {
  const { t } = useTranslation("capsules");
  const { clock, haptics } = useServices();
  const format = useFormat();

  function choose(delay) {
    haptics.select();
    onChange(delay);
  }

  return (
    <>
      <Text role="heading" variant="heading">
        {t("delay.question")}
      </Text>
      <View role="radiogroup" aria-label={t("delay.question")} style={styles.choices}>
        {DELAYS.map((delay) => (
          <Card
            key={delay}
            role="radio"
            aria-checked={delay === chosen}
            onPress={() => choose(delay)}
            style={[styles.choice, delay === chosen && styles.chosen]}
          >
            <Niche
              delay={delay}
              mood={delay === chosen ? "locked" : "plain"}
              style={styles.niche}
            />
            <View style={styles.words}>
              <Text strong>{t(`delay.${delay}`)}</Text>
              <Text variant="hand" color="accent" maxFontSizeMultiplier={1.5}>
                {format.date(dueAtFor(clock.now(), delay))}
              </Text>
            </View>
            <SelectionMark isSelected={delay === chosen} />
          </Card>
        ))}
      </View>
      <Text variant="small" color="secondText">
        {t("delay.promise")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.m },
  choice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    padding: space.m,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.band
  },
  chosen: { borderColor: colors.accent },
  niche: { width: "26%" },
  words: { flex: 1 }
});
