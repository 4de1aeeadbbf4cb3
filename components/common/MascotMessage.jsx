import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "../../constants/layout.js";
import Button from "./Button.jsx";
import Mascot from "./Mascot.jsx";
import Text from "./Text.jsx";

// On a shorter screen, or with larger text, the mascot gives some of its room to the words.
const ROOMY_HEIGHT = 660;

/** The mascot over a title and a message. `action` is a `Button`'s props. */
export default function MascotMessage({ mood, title, message, action, children }) {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.block}>
      <Mascot mood={mood} size={height / fontScale < ROOMY_HEIGHT ? 96 : 136} />
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      {message && (
        <Text color="secondText" centered>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: "center", gap: space.s },
  action: { maxWidth: "100%", marginTop: space.m, paddingHorizontal: space.xl }
});
