import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import colors from "../../constants/colors.js";
import { space } from "../../constants/layout.js";
import Icon from "../common/Icon.jsx";
import Text from "../common/Text.jsx";

/** Stands where a picture cannot be shown. It fills its parent unless `style` gives it a size. */
export default function PicturePlaceholder({ icon = "image-off-outline", message, style }) {
  return (
    <LinearGradient
      testID="placeholder"
      colors={[colors.lilac, colors.blush]}
      style={[styles.placeholder, style ?? StyleSheet.absoluteFill]}
    >
      <Icon name={icon} size={32} color="secondText" />
      {message && (
        <Text variant="small" centered>
          {message}
        </Text>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: "center", justifyContent: "center", gap: space.s, padding: space.s }
});
