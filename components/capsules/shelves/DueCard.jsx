import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { capsulePaints } from "../../../constants/capsules.js";
import colors from "../../../constants/colors.js";
import { radius, size, space } from "../../../constants/layout.js";
import useFormat from "../../../contexts/useFormat.js";
import Icon from "../../common/Icon.jsx";
import ListCard from "../../common/ListCard.jsx";
import Mascot from "../../common/Mascot.jsx";
import Text from "../../common/Text.jsx";

const PICTURE = (
  <>
    <LinearGradient colors={[capsulePaints.glow, colors.peach]} style={StyleSheet.absoluteFill} />
    <Mascot mood="open" size={92} />
  </>
);

export default function DueCard({ capsule, onPress }) {
  const { t } = useTranslation("capsules");
  const format = useFormat();
  return (
    <ListCard picture={PICTURE} onPress={onPress}>
      <View>
        <Text variant="caption" color="secondText">
          {t("sealedOn")}
        </Text>
        <Text variant="hand" maxFontSizeMultiplier={1.5}>
          {format.date(capsule.createdAt)}
        </Text>
      </View>
      <View style={styles.invitation}>
        <Icon name="key-variant" size={size.smallIcon} color="onAccent" />
        <Text variant="small" strong color="onAccent" maxFontSizeMultiplier={1.5}>
          {t("open")}
        </Text>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  invitation: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginTop: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.s,
    borderRadius: radius.chip,
    backgroundColor: colors.accent
  }
});
