import { StyleSheet, View } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useServices } from "../../../contexts/GalleryContext.js";
import Backdrop from "./Backdrop.jsx";
import OpeningChest from "./OpeningChest.jsx";
import RisingPrint from "./RisingPrint.jsx";
import { CUES } from "./script.js";
import Sparks from "./Sparks.jsx";

/**
 * The chest and its first prints, as they stand at `time` in the script. A scene that `endsShut`
 * takes only the room of the locked chest, and is no more than a picture to screen readers.
 */
export default function Scene({ time, staging, photoIds, delay, endsShut, onOpenPhoto }) {
  const { impact } = useServices().haptics;
  const { width, openHeight, shutHeight, slots, openChest } = staging;

  useAnimatedReaction(
    () => time.get() > CUES.lock[0],
    (isUnlocked, wasUnlocked) => {
      if (wasUnlocked !== null && isUnlocked !== wasUnlocked) scheduleOnRN(impact);
    }
  );

  return (
    <View
      aria-hidden={endsShut}
      style={[styles.wings, endsShut && { marginBottom: shutHeight - openHeight }]}
    >
      <View style={{ width, height: openHeight }}>
        <Backdrop time={time} staging={staging} delay={delay} />
        <OpeningChest time={time} staging={staging}>
          <View collapsable={false} style={styles.prints}>
            {slots.map((slot, place) => (
              <RisingPrint
                key={photoIds[place]}
                id={photoIds[place]}
                turn={slots.length - 1 - place}
                turns={slots.length}
                chest={openChest}
                onOpen={onOpenPhoto}
                {...{ time, slot }}
              />
            ))}
          </View>
          <Sparks time={time} chest={openChest} reach={width} />
        </OpeningChest>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wings: { alignItems: "center", overflow: "hidden" },
  prints: { flex: 1, zIndex: 0 }
});
