import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, size, space } from "../../constants/layout.js";
import Icon from "../common/Icon.jsx";
import Text from "../common/Text.jsx";
import Touchable from "../common/Touchable.jsx";

/** A white button on the header band. */
export default function BandButton({ icon, label, style, ...rest }) {
  return (
    <Touchable style={[styles.target, style]} {...rest}>
      <View style={styles.face}>
        {icon && <Icon name={icon} size={20} color="accent" />}
        <Text
          variant="small"
          strong
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: size.touch, paddingVertical: space.hair },
  label: { flexShrink: 1 },
  face: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.card
  }
});
