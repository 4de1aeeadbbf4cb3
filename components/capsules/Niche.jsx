import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import { capsulePaints, delayTints } from "../../constants/capsules.js";
import colors from "../../constants/colors.js";
import Chest from "../common/mascot/Chest.jsx";
import { Sparkle } from "../common/mascot/trinkets.jsx";

const ARCH = "M8 142V70c0-25 17-37 36-46C59 17 73 12 80 1c7 11 21 16 36 23 19 9 36 21 36 46v72z";
const STITCHES = "M15 139V70c0-21 14-31 32-40 13-6 25-10 33-18 8 8 20 12 33 18 18 9 32 19 32 40v69";

/** A chest on the shelf of a tokcha, the arched niche in the wall of an Uzbek house. */
function Niche({ delay, mood = "locked", style }) {
  return (
    <View aria-hidden style={[styles.niche, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 160 150">
        <Path d={ARCH} fill={delayTints[delay]} opacity={0.45} />
        <G fill="none" stroke={colors.card} strokeLinecap="round" strokeLinejoin="round">
          <Path d={STITCHES} strokeWidth={1.6} strokeDasharray="4 5" />
        </G>
        <Sparkle x={80} y={34} scale={1.1} fill={colors.card} />
        <Rect y={141} width={160} height={9} rx={3} fill={capsulePaints.plankEdge} />
        <Rect y={138} width={160} height={8} rx={3} fill={capsulePaints.plank} />
        <Chest mood={mood} transform="translate(20 31)" />
      </Svg>
    </View>
  );
}

export default memo(Niche);

const styles = StyleSheet.create({
  niche: { aspectRatio: 160 / 150 }
});
