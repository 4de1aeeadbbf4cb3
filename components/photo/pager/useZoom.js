import { useEffect, useState } from "react";
import {
  clamp,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const SETTLE = { duration: 220 };
const SMALLEST_PINCH = 0.6;
const ZOOMED = 1.01;

/**
 * The zoom of photo `id`, as worklets for the gestures. Points are from the frame's top left. A
 * zoomed picture's ends can be drawn out from under bars of `barHeight`.
 */
export default function useZoom({ width, height, barHeight }, id) {
  const picture = useSharedValue({ width, height, close: 1, deepest: 1 });
  // The photo that the values are for. A page that is leaving keeps them until it has gone.
  const owner = useSharedValue(null);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const [zoomedId, setZoomedId] = useState(null);

  useAnimatedReaction(
    () => (scale.get() > ZOOMED ? owner.get() : null),
    (now, before) => {
      if (now !== before) scheduleOnRN(setZoomedId, now);
    }
  );

  useEffect(() => {
    scale.set(withTiming(1, SETTLE));
    x.set(withTiming(0, SETTLE));
    y.set(withTiming(0, SETTLE));
  }, [id, width, height, scale, x, y]);

  const isZoomed = () => {
    "worklet";
    return owner.get() === id && scale.get() > ZOOMED;
  };

  const roomAt = (level) => {
    "worklet";
    const clearHeight = level > ZOOMED ? height - 2 * barHeight : height;
    return {
      x: Math.max(0, picture.get().width * level - width) / 2,
      y: Math.max(0, picture.get().height * level - clearHeight) / 2
    };
  };

  const place = (level, toX, toY) => {
    "worklet";
    scale.set(level);
    x.set(toX);
    y.set(toY);
  };

  /** Where the picture must be at `level` for the spot under `point` to stay there. */
  const around = (point, level) => {
    "worklet";
    const [fromX, fromY] = [point.x - width / 2, point.y - height / 2];
    const growth = level / scale.get();
    return { x: fromX + (x.get() - fromX) * growth, y: fromY + (y.get() - fromY) * growth };
  };

  const settle = (point, wanted) => {
    "worklet";
    const level = clamp(wanted, 1, picture.get().deepest);
    const to = around(point, level);
    const room = roomAt(level);
    place(
      withTiming(level, SETTLE),
      withTiming(clamp(to.x, -room.x, room.x), SETTLE),
      withTiming(clamp(to.y, -room.y, room.y), SETTLE)
    );
  };

  const claim = () => {
    "worklet";
    if (owner.get() !== id) place(1, 0, 0);
    owner.set(id);
  };

  return {
    values: { picture, owner, scale, x, y },
    zoomedId,
    isZoomed,

    /** With no point, a long screenshot opens at its first line, and any other photo at its middle. */
    toggle: (point) => {
      "worklet";
      claim();
      const isLong = picture.get().width * picture.get().close <= width + 1;
      settle(
        point ?? { x: width / 2, y: isLong ? -height : height / 2 },
        isZoomed() ? 1 : picture.get().close
      );
    },

    pinch: (from, to, growth) => {
      "worklet";
      claim();
      const level = clamp(scale.get() * growth, SMALLEST_PINCH, picture.get().deepest);
      const grown = around(from, level);
      place(level, grown.x + to.x - from.x, grown.y + to.y - from.y);
    },

    endPinch: (point) => {
      "worklet";
      settle(point, scale.get());
    },

    /** Whether a drag to that side would show no more of the picture. */
    isAtSide: (direction) => {
      "worklet";
      return !isZoomed() || x.get() * direction >= roomAt(scale.get()).x - 1;
    },

    move: (byX, byY) => {
      "worklet";
      const room = roomAt(scale.get());
      x.set(clamp(x.get() + byX, -room.x, room.x));
      y.set(clamp(y.get() + byY, -room.y, room.y));
      // Ends a zoom that is still under way, for which that room would not hold.
      scale.set(scale.get());
    },

    fling: (velocityX, velocityY) => {
      "worklet";
      const room = roomAt(scale.get());
      if (room.x) x.set(withDecay({ velocity: velocityX, clamp: [-room.x, room.x] }));
      if (room.y) y.set(withDecay({ velocity: velocityY, clamp: [-room.y, room.y] }));
    }
  };
}
