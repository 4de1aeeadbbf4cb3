import { Image } from "expo-image";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import PicturePlaceholder from "./PicturePlaceholder.jsx";
import pictureProps from "./pictureProps.js";

/**
 * A cropped picture: blank with no `uri`, and a placeholder when it cannot be decoded. It fills its
 * parent unless `style` gives it a size.
 */
function Thumbnail({ uri, isPrivate, fromTop, style, ...rest }) {
  const [failedUri, setFailedUri] = useState(null);
  const frame = [styles.blank, style ?? StyleSheet.absoluteFill];
  if (!uri) return <View style={frame} />;
  if (uri === failedUri) return <PicturePlaceholder style={style} />;

  return (
    <Image
      {...pictureProps(uri, isPrivate)}
      autoplay={false}
      contentPosition={fromTop ? "top" : "center"}
      onError={() => setFailedUri(uri)}
      style={frame}
      {...rest}
    />
  );
}

export default memo(Thumbnail);

const styles = StyleSheet.create({
  blank: { backgroundColor: colors.blush }
});
