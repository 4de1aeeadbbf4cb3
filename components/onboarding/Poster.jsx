import { StyleSheet, View } from "react-native";
import { space } from "../../constants/layout.js";
import Text from "../common/Text.jsx";

/** A title and a message under a picture, which takes the room that they leave. */
export default function Poster({ art, title, message }) {
  return (
    <View style={styles.poster}>
      <View aria-hidden style={styles.art}>
        {art}
      </View>
      <Text role="heading" variant="title" centered maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      {message && (
        <Text color="secondText" centered style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { flexGrow: 1, justifyContent: "center", gap: space.m },
  art: { flexGrow: 1, minHeight: 110, maxHeight: 370 },
  message: { paddingHorizontal: space.gutter - space.list }
});
