import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, shadow, space } from "../../constants/layout.js";
import Touchable from "./Touchable.jsx";

export default function Card({ style, ...rest }) {
  const Surface = rest.onPress ? Touchable : View;
  return <Surface style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    padding: space.list,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadow.card
  }
});
