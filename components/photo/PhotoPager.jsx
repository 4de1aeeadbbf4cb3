import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming
} from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";
import { space } from "../../constants/layout.js";
import PagerPage from "./pager/PagerPage.jsx";
import usePagerGesture from "./pager/usePagerGesture.js";
import useZoom from "./pager/useZoom.js";
import useFrame from "./useFrame.js";

const NEIGHBOURS = [-1, 0, 1];
const ignore = () => {};

/**
 * Swipes through the list of a `useCursor`, with only the neighbours mounted. `<Picture id>` draws a
 * `ZoomablePicture`. A pull down is `onDismiss`, if given; any other is `onPull(direction)`.
 * `children({ isZoomed, toggleZoom, pull })` draws what lies over the pages, and a tall picture
 * keeps clear of the heights `topBar` and `bottomBar`.
 */
export default function PhotoPager({
  cursor,
  Picture,
  topBar = 0,
  bottomBar = 0,
  onTap = ignore,
  onPull = ignore,
  onDismiss,
  children
}) {
  const { list, id, index } = cursor;
  const screen = useWindowDimensions();
  const [frame, measureFrame] = useFrame();
  const { width, height } = frame ?? screen;
  const stride = width + space.list;
  // Pages are numbered by swipes, not by index, so a change in the list moves nothing on screen.
  const [page, setPage] = useState(0);
  const position = useSharedValue(0);
  const pull = useSharedValue(0);
  const zoom = useZoom({ width, height, barHeight: Math.max(topBar, bottomBar) }, id);
  const top = useDerivedValue(() => withTiming(topBar));
  const bottom = useDerivedValue(() => withTiming(bottomBar));
  const bars = useDerivedValue(() => ({ top: top.get(), bottom: bottom.get() }));
  const first = page - index;
  const last = first + list.length - 1;

  function onTurn(to) {
    setPage(to);
    cursor.moveTo(to - first);
  }

  const handlers = { onTurn, onTap, onPull, onDismiss };
  const gesture = usePagerGesture({ zoom, position, pull, stride, first, last, handlers });
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * stride }] }));
  const isZoomed = zoom.zoomedId === id;
  const toggleZoom = () => scheduleOnUI(zoom.toggle);

  function drawPage(step) {
    if (page + step < first || page + step > last) return null;
    const pageId = list.at(index + step);
    return (
      <PagerPage
        key={pageId}
        id={pageId}
        left={(page + step) * stride}
        isCurrent={step === 0}
        isZoomed={step === 0 && isZoomed}
        {...{ Picture, width, height, pull, bars }}
        {...zoom.values}
      />
    );
  }

  return (
    <View onLayout={measureFrame} style={styles.pager}>
      <GestureDetector gesture={gesture}>
        <View testID="pager" collapsable={false} style={styles.pager}>
          <Animated.View style={[StyleSheet.absoluteFill, slid]}>
            {NEIGHBOURS.map(drawPage)}
          </Animated.View>
        </View>
      </GestureDetector>
      {children?.({ isZoomed, toggleZoom, pull })}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: "hidden" }
});
