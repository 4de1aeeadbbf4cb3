import { memo } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import Chest, { CHEST_SIDE, HINGE } from "./mascot/Chest.jsx";

/** The `transformOrigin` about which the lid of a mascot of that size swings. */
export const lidHinge = (size) => [...HINGE.map((at) => (at * size) / CHEST_SIDE), 0];

/**
 * Sandiq's painted chest. `mood` is plain, open, sleepy, searching or locked. To animate the lid,
 * lay `part="lid"`, which is always drawn shut, over `part="body"`.
 */
function Mascot({ size = CHEST_SIDE, mood, part, style }) {
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox={`0 0 ${CHEST_SIDE} ${CHEST_SIDE}`}>
        <Chest mood={mood} part={part} />
      </Svg>
    </View>
  );
}

export default memo(Mascot);
