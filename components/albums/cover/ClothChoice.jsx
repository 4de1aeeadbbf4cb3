import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CLOTHS } from "../../../constants/albums.js";
import colors from "../../../constants/colors.js";
import { radius, space } from "../../../constants/layout.js";
import Touchable from "../../common/Touchable.jsx";
import Cloth from "./Cloth.jsx";

const SWATCH = 58;

export default function ClothChoice({ selected, onSelect }) {
  const { t } = useTranslation("albums");
  return (
    <View role="radiogroup" aria-label={t("cover.cloth")} style={styles.swatches}>
      {Object.keys(CLOTHS).map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === selected}
          aria-label={t(`cloths.${name}`)}
          onPress={() => onSelect(name)}
          style={[styles.ring, name === selected && styles.selected]}
        >
          <View style={styles.swatch}>
            <Cloth name={name} scale={0.5} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { width: 2 * SWATCH + space.xs, flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  ring: {
    width: SWATCH,
    height: SWATCH,
    padding: space.hair,
    borderWidth: 2,
    borderColor: colors.clear,
    borderRadius: radius.button
  },
  selected: { borderColor: colors.text },
  swatch: { flex: 1, overflow: "hidden", borderRadius: radius.field }
});
