import { memo } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import Chest, { CHEST_SIDE } from "./mascot/Chest.jsx";

/** Sandiq's painted chest. `mood` is plain, open, sleepy, searching or locked. */
function Mascot({ size = CHEST_SIDE, mood, style }) {
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox={`0 0 ${CHEST_SIDE} ${CHEST_SIDE}`}>
        <Chest mood={mood} />
      </Svg>
    </View>
  );
}

export default memo(Mascot);
