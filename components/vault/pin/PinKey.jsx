import { StyleSheet } from "react-native";
import colors from "../../../constants/colors.js";
import { radius, shadow } from "../../../constants/layout.js";
import Icon from "../../common/Icon.jsx";
import Text from "../../common/Text.jsx";
import Touchable from "../../common/Touchable.jsx";

/** A key of the pad: a digit, or an `icon` that `label` names. */
export default function PinKey({ label, icon, isMain, disabled, onPress }) {
  const isLit = isMain && !disabled;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.key, !icon && styles.digit, isLit && styles.lit, disabled && styles.disabled]}
    >
      {icon ? (
        <Icon name={icon} size={28} color={isLit ? "onAccent" : "secondText"} />
      ) : (
        <Text variant="title" maxFontSizeMultiplier={1.2} selectable={false}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radius.band },
  digit: { backgroundColor: colors.card, ...shadow.card },
  lit: { backgroundColor: colors.accent, ...shadow.card },
  disabled: { opacity: 0.35 }
});
