import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, size, space } from "../../constants/layout.js";
import Card from "./Card.jsx";

/** A card with a `picture` at its left. A photo should fill that space; anything else is centred. */
export default function ListCard({ picture, style, children, ...rest }) {
  return (
    <Card style={[styles.card, style]} {...rest}>
      <LinearGradient colors={[colors.lilac, colors.blush]} style={styles.picture}>
        {picture}
      </LinearGradient>
      <View style={styles.words}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", minHeight: size.cardPicture, padding: 0 },
  picture: {
    width: size.cardPicture,
    maxWidth: "36%",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderTopLeftRadius: radius.card,
    borderBottomLeftRadius: radius.card
  },
  words: {
    flex: 1,
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.m
  }
});
