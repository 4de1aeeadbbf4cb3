import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import paper, { lighting } from "../../../constants/paper.js";
import { wobble } from "../../paper/byHand.js";

export const OUTER_CORNERS = { borderTopRightRadius: 7, borderBottomRightRadius: 7 };

const FIBRES = Array.from({ length: 260 }, (_, fibre) => {
  const [x, y, ...curve] = [180, 290, 2, 2, 4, 4].map((reach, part) =>
    (reach * wobble(fibre * 6 + part)).toFixed(1)
  );
  return `M${x} ${y}q${curve.join(" ")}`;
}).join("");

/** A blank right-hand page, filling its parent. Its mulberry `fibres` cost a page-sized bitmap. */
function Paper({ fibres }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.paper]}>
      {fibres && (
        <Svg width="100%" height="100%" viewBox="-180 -290 360 580" preserveAspectRatio="none">
          <Path d={FIBRES} fill="none" stroke={paper.fibre} strokeOpacity={0.3} strokeWidth={0.5} />
        </Svg>
      )}
      <LinearGradient {...lighting.gutter} style={styles.gutter} />
    </View>
  );
}

export default memo(Paper);

const styles = StyleSheet.create({
  paper: { backgroundColor: paper.sheet, pointerEvents: "none", ...OUTER_CORNERS },
  gutter: { position: "absolute", width: 36, height: "100%" }
});
