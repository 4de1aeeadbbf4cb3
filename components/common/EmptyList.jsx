import { ScrollView, StyleSheet } from "react-native";

/** A list with no rows. Its `header` still scrolls, since notices can be taller than the screen. */
export default function EmptyList({ header, children }) {
  if (!header) return children;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.room}
    >
      {header}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1 }
});
