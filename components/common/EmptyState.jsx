import { ScrollView, StyleSheet } from "react-native";
import { space } from "../../constants/layout.js";
import MascotMessage from "./MascotMessage.jsx";

/** A `MascotMessage` in the middle of the room that is left, scrolling when that is too little. */
export default function EmptyState(props) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.room}
    >
      <MascotMessage {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, justifyContent: "center", padding: space.gutter }
});
