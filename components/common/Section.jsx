import { StyleSheet, View } from "react-native";
import { radius, space } from "../../constants/layout.js";
import Card from "./Card.jsx";
import Text from "./Text.jsx";

/** A titled card of `Row`s and `SwitchRow`s, with an optional `note` beneath. */
export default function Section({ title, note, children }) {
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" variant="small" strong color="secondText" style={styles.aside}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>{children}</Card>
      {note && (
        <Text variant="caption" color="secondText" style={styles.aside}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s },
  card: { paddingHorizontal: 0, paddingVertical: space.xs, borderRadius: radius.band },
  aside: { paddingHorizontal: space.l }
});
