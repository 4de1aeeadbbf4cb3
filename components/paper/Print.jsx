import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import paper, { paperShadow } from "../../constants/paper.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useLive from "../../contexts/useLive.js";
import Text from "../common/Text.jsx";
import PicturePlaceholder from "../photo/PicturePlaceholder.jsx";
import pictureProps from "../photo/pictureProps.js";
import usePhotoLabel from "../photo/usePhotoLabel.js";
import PhotoCorners from "./PhotoCorners.jsx";
import { fitPrint, noteDecoded, PRINT_BORDER, ratioOf } from "./printShape.js";

const CAPTION_HEIGHT = 36;
const NARROWEST_WITH_MESSAGE = 150;

/**
 * A library photo on white-bordered paper, whole, and as large as fits `maxWidth` by `maxHeight`.
 * `caption` is one handwritten line on the lower border, and `tilt` is in degrees. A photo that
 * is trashed, in the vault or gone leaves a placeholder.
 */
export default function Print({
  id,
  maxWidth,
  maxHeight,
  border = PRINT_BORDER,
  corners,
  caption,
  tilt = 0,
  style,
  ...rest
}) {
  const { t } = useTranslation("library");
  const { library } = useCollection();
  const describe = usePhotoLabel();
  const photo = useLive(() => library.photo(id), [library, id]);
  const ratio = useLive(() => ratioOf(photo), [photo]);
  const [failedUri, setFailedUri] = useState(null);
  const foot = caption ? CAPTION_HEIGHT : border;
  const outline = fitPrint(ratio, { maxWidth, maxHeight, border, foot });
  const Paper = rest.onPress ? Pressable : View;
  // It gives under the finger, where a button would fade: paper is not seen through.
  const look = ({ pressed }) => [
    styles.paper,
    outline,
    { transform: [{ rotate: `${tilt}deg` }, { scale: pressed ? 0.975 : 1 }] },
    style
  ];

  return (
    <Paper
      accessible
      testID="print"
      role={rest.onPress ? "button" : "img"}
      aria-label={photo ? describe(photo) : t("viewer.gone")}
      style={rest.onPress ? look : look({})}
      {...rest}
    >
      <View style={[styles.picture, { margin: border, marginBottom: foot }]}>
        {photo && photo.uri !== failedUri ? (
          <Image
            {...pictureProps(photo.uri)}
            enforceEarlyResizing
            autoplay={false}
            contentFit="contain"
            onLoad={({ source }) => noteDecoded(photo, source)}
            onError={() => setFailedUri(photo.uri)}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <PicturePlaceholder
            message={!photo && outline.width >= NARROWEST_WITH_MESSAGE && t("viewer.gone")}
          />
        )}
      </View>
      {Boolean(caption) && (
        <View style={styles.caption}>
          <Text variant="hand" centered numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {caption}
          </Text>
        </View>
      )}
      {corners && <PhotoCorners {...outline} />}
    </Paper>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: 1.5, backgroundColor: paper.print, ...paperShadow.print },
  picture: { flex: 1, overflow: "hidden", backgroundColor: paper.undeveloped },
  caption: {
    position: "absolute",
    bottom: 0,
    left: PRINT_BORDER,
    right: PRINT_BORDER,
    height: CAPTION_HEIGHT,
    justifyContent: "center"
  }
});
