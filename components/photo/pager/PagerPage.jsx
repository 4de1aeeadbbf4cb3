import { createContext, memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from "react-native-reanimated";

const PULL_SHRINK = 0.5;
const ZOOM_UNDER_BARS = 0.4;

export const PageContext = createContext(null);

function PagerPage({ id, Picture, left, width, height, isCurrent, isZoomed, pull, bars, ...zoom }) {
  const { picture, owner, scale, x, y } = zoom;
  // As it is zoomed, a picture stops keeping clear of the bars.
  const margins = useDerivedValue(() => {
    const share = owner.get() === id ? clamp(1 - (scale.get() - 1) / ZOOM_UNDER_BARS, 0, 1) : 1;
    return { top: share * bars.get().top, bottom: share * bars.get().bottom };
  });
  const page = useMemo(
    () => ({ frame: { width, height }, isCurrent, isZoomed, picture, margins }),
    [width, height, isCurrent, isZoomed, picture, margins]
  );

  const moved = useAnimatedStyle(() => {
    const isOwner = owner.get() === id;
    const shrink = 1 - (PULL_SHRINK * Math.max(0, pull.get())) / height;
    return {
      transform: [
        { translateX: isOwner ? x.get() : 0 },
        { translateY: (isOwner ? y.get() : 0) + pull.get() },
        { scale: (isOwner ? scale.get() : 1) * shrink }
      ]
    };
  });

  return (
    <View aria-hidden={!isCurrent} style={[styles.page, { left, width, height }]}>
      <Animated.View style={[styles.middle, moved]}>
        <PageContext value={page}>
          <Picture id={id} />
        </PageContext>
      </Animated.View>
    </View>
  );
}

export default memo(PagerPage);

const styles = StyleSheet.create({
  page: { position: "absolute", top: 0, overflow: "hidden", pointerEvents: "none" },
  middle: { flex: 1, alignItems: "center", justifyContent: "center" }
});
