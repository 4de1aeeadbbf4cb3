import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { useGallery } from "../../contexts/GalleryContext.js";
import useSignal from "../../contexts/useSignal.js";
import Mascot from "../common/Mascot.jsx";
import useLock from "./useLock.js";

/** Around whatever an open vault shows: a touch keeps it open, and it is covered when not in front. */
export default function Guarded({ children }) {
  const { noteTouch } = useLock();
  const isInFront = useSignal(useGallery().presence.isActive);

  function noteAndPassOn() {
    noteTouch();
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={noteAndPassOn} style={styles.room}>
      {children}
      {!isInFront && (
        <View testID="vault-cover" style={styles.cover}>
          <Mascot mood="locked" size={160} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  cover: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.page
  }
});
