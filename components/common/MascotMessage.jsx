import { StyleSheet, View } from "react-native";
import { space } from "../../constants/layout.js";
import Button from "./Button.jsx";
import Mascot from "./Mascot.jsx";
import Text from "./Text.jsx";

/** The mascot over a title and a message. `action` is a `Button`'s props. */
export default function MascotMessage({ mood, title, message, action, children }) {
  return (
    <View style={styles.block}>
      <Mascot mood={mood} size={136} />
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
