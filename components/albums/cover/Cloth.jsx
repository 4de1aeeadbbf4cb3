import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, G, Path, Pattern, Rect } from "react-native-svg";
import { CLOTHS } from "../../../constants/albums.js";
import weave, { TILE } from "./weave.js";

/** Uzbek ikat, filling its parent. */
function Cloth({ name, scale = 1 }) {
  const id = useId();
  const { ground, spine } = CLOTHS[name];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={`${id}dyes`}
            patternUnits="userSpaceOnUse"
            width={TILE.width * scale}
            height={TILE.height * scale}
          >
            <G transform={`scale(${scale})`}>
              {weave(name).map((path, layer) => (
                <Path key={layer} {...path} />
              ))}
            </G>
          </Pattern>
          <Pattern id={`${id}weft`} patternUnits="userSpaceOnUse" width={8} height={2}>
            <Rect width={8} height={1} fill={spine} fillOpacity={0.1} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id}dyes)`} />
        <Rect width="100%" height="100%" fill={`url(#${id}weft)`} />
      </Svg>
    </View>
  );
}

export default memo(Cloth);
