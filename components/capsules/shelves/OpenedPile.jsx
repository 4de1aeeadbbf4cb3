import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import useFormat from "../../../contexts/useFormat.js";
import Mascot from "../../common/Mascot.jsx";
import Text from "../../common/Text.jsx";
import Touchable from "../../common/Touchable.jsx";
import Print from "../../paper/Print.jsx";
import useCapsulePhotos from "../useCapsulePhotos.js";

const TILTS = [-2, 8, -11];
const LARGEST_PRINT = 146;

/** An opened capsule's first prints, one upon another, beside its chest. */
export default function OpenedPile({ capsule: { id, createdAt }, onPress }) {
  const { t } = useTranslation("capsules");
  const side = Math.min(LARGEST_PRINT, useWindowDimensions().width * 0.36);
  const photoIds = useCapsulePhotos(id);
  const date = useFormat().date(createdAt);
  const count = t("common:photos", { count: photoIds.length });

  return (
    <Touchable aria-label={`${t("sealedOnDate", { date })}, ${count}`} onPress={onPress}>
      <View aria-hidden style={[styles.pile, { height: side * 1.1 }]}>
        {photoIds.slice(0, TILTS.length).map((photoId, depth) => (
          <Print
            key={depth}
            id={photoId}
            maxWidth={side}
            maxHeight={side}
            border={5}
            tilt={TILTS[depth]}
            style={[styles.print, { zIndex: TILTS.length - depth }]}
          />
        ))}
        <Mascot mood="open" size={side * 0.4} style={styles.chest} />
      </View>
      <Text variant="hand" centered maxFontSizeMultiplier={1.5}>
        {date}
      </Text>
      <Text variant="caption" color="secondText" centered>
        {count}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pile: { alignItems: "center", justifyContent: "center" },
  print: { position: "absolute" },
  chest: { position: "absolute", right: 0, bottom: 0, zIndex: TILTS.length + 1 }
});
