import { Image } from "expo-image";
import { use, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, PixelRatio, StyleSheet } from "react-native";
import Animated, { clamp, useAnimatedStyle } from "react-native-reanimated";
import colors from "../../constants/colors.js";
import { radius, space } from "../../constants/layout.js";
import { PageContext } from "./pager/PagerPage.jsx";
import { fitted, sharpness, zoomLevels } from "./pager/zoomRules.js";
import PicturePlaceholder from "./PicturePlaceholder.jsx";
import pictureProps from "./pictureProps.js";

/**
 * The picture on a page of a `PhotoPager` or a `Lightbox`. It waits while there is no `uri`, and a
 * `problem` is a message to show in its place.
 */
export default function ZoomablePicture({ uri, label, isPrivate, problem }) {
  const { t } = useTranslation("library");
  const { frame, isCurrent, isZoomed, picture, margins } = use(PageContext);
  // The decoded shape is upright, which the system's record of a photo need not be.
  const [shape, setShape] = useState(null);
  const [failedUri, setFailedUri] = useState(null);
  const { width, height } = fitted(frame, shape ?? {});

  useEffect(() => {
    if (isCurrent) picture.set({ width, height, ...zoomLevels(frame, { width, height }) });
  }, [isCurrent, picture, frame, width, height]);

  const clearOfBars = useAnimatedStyle(() => {
    const { top, bottom } = margins.get();
    const scale = clamp((frame.height - top - bottom) / height, 0, 1);
    const spare = (frame.height - height * scale) / 2;
    return { transform: [{ translateY: clamp(0, top - spare, spare - bottom) }, { scale }] };
  });

  if (problem || (uri && uri === failedUri)) {
    return <PicturePlaceholder message={problem || t("viewer.unreadable")} style={styles.notice} />;
  }

  const whole = { ...pictureProps(uri, isPrivate), contentFit: "contain" };
  const times = sharpness(frame, { width, height }, PixelRatio.get());
  const larger = { width: width * times, height: height * times };

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={label ?? t("photo")}
      style={[styles.room, clearOfBars]}
    >
      {!shape && <ActivityIndicator aria-hidden color={colors.rose} />}
      {uri && (
        <Image
          {...whole}
          enforceEarlyResizing
          priority={isCurrent ? "high" : "low"}
          onLoad={({ source }) => setShape({ width: source.width, height: source.height })}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {/* A picture is decoded at the size of its view, so detail needs a larger view, drawn small. */}
      {uri && shape && isZoomed && (
        <Image
          {...whole}
          enforceEarlyResizing
          style={[styles.sharp, larger, { transform: [{ scale: 1 / times }] }]}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  room: { width: "100%", height: "100%", alignItems: "center", justifyContent: "center" },
  sharp: { position: "absolute" },
  notice: { width: "70%", padding: space.gutter, borderRadius: radius.card }
});
