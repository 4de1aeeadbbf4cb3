import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import colors from "../../../constants/colors.js";

const SCALLOPS = 20;
const RADIUS = 132;

const scallopEnd = (scallop) => {
  const angle = (2 * Math.PI * scallop) / SCALLOPS;
  return [Math.cos(angle), Math.sin(angle)].map((part) => (RADIUS * part).toFixed(1));
};
const scallops = Array.from({ length: SCALLOPS }, (_, at) => `A25 25 0 0 1 ${scallopEnd(at + 1)}`);
const EDGE = `M${scallopEnd(0)}${scallops.join("")}z`;

/** The stitched round of a suzani, on which each picture stands. Its centre is 0, 0. */
export default function Medallion({ fill, children }) {
  return (
    <Svg width="100%" height="100%" viewBox="-150 -150 300 300" style={StyleSheet.absoluteFill}>
      <G strokeLinecap="round" strokeLinejoin="round">
        <Path d={EDGE} fill={fill} opacity={0.45} />
        <Circle
          r={122}
          fill="none"
          stroke={colors.card}
          strokeWidth={2.5}
          strokeDasharray="7 8.97"
        />
        {children}
      </G>
    </Svg>
  );
}
