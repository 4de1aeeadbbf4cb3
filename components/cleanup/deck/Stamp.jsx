import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import colors from "../../../constants/colors.js";
import { radius, space } from "../../../constants/layout.js";
import Icon from "../../common/Icon.jsx";
import Text from "../../common/Text.jsx";
import SIDES from "./sides.js";

const SLANT = -12;

/** The verdict that a drag to `side` would give. It sits on the corner that stays in view. */
function Stamp({ side, lean }) {
  const { t } = useTranslation("cleanup");
  const { verdict, icon, color } = SIDES[side];
  const corner = { [side > 0 ? "left" : "right"]: space.l, backgroundColor: colors[color] };

  const pressed = useAnimatedStyle(() => {
    const strength = interpolate(side * lean.get(), [0.2, 1], [0, 1], "clamp");
    return {
      opacity: strength,
      transform: [{ rotate: `${side * SLANT}deg` }, { scale: 0.8 + 0.2 * strength }]
    };
  });

  return (
    <Animated.View aria-hidden testID={`stamp-${verdict}`} style={[styles.stamp, corner, pressed]}>
      <Icon name={icon} color="onAccent" />
      <Text variant="heading" color="onAccent" maxFontSizeMultiplier={1}>
        {t(`verdicts.${verdict}`)}
      </Text>
    </Animated.View>
  );
}

export default memo(Stamp);

const styles = StyleSheet.create({
  stamp: {
    position: "absolute",
    top: space.gutter,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: 3,
    borderColor: colors.onAccent,
    borderRadius: radius.button
  }
});
