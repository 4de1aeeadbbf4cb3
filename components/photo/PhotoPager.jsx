import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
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
 * `ZoomablePicture`. `children({ isZoomed, toggleZoom, pull })` draws what lies over the pages.
 */
export default function PhotoPager({
  cursor,
  Picture,
  onTap = ignore,
  onPullDown = ignore,
  onPullUp = ignore,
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
  const zoom = useZoom({ width, height }, id);
  const first = page - index;
  const last = first + list.length - 1;

  function onTurn(to) {
    setPage(to);
    cursor.moveTo(to - first);
  }

  const handlers = { onTurn, onTap, onPullDown, onPullUp };
  const gesture = usePagerGesture({ zoom, position, pull, stride, first, last, handlers });
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * stride }] }));
  const isZoomed = zoom.zoomedId === id;
  const toggleZoom = () => scheduleOnUI(zoom.toggle, { x: width / 2, y: 0 });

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
        {...{ Picture, width, height, pull }}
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
