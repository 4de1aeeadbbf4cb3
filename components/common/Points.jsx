import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, space } from "../../constants/layout.js";
import Card from "./Card.jsx";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";
import useIsCramped from "./useIsCramped.js";

/** A card of facts. Each name in `icons` has a `title` and a `message` under the key `wording`. */
export default function Points({ icons, wording }) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  return (
    <Card style={styles.card}>
      {Object.entries(icons).map(([name, icon]) => (
        <View key={name} style={styles.point}>
          {!isCramped && (
            <View style={styles.disc}>
              <Icon name={icon} size={22} color="accent" />
            </View>
          )}
          <View style={styles.words}>
            <Text strong>{t(`${wording}.${name}.title`)}</Text>
            <Text variant="small" color="secondText">
              {t(`${wording}.${name}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.l, padding: space.l, borderRadius: radius.band },
  point: { flexDirection: "row", gap: space.m },
  disc: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.blush
  },
  words: { flex: 1, gap: space.hair }
});
