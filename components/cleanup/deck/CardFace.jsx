import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space } from "../../../constants/layout.js";
import { useCollection } from "../../../contexts/CollectionContext.js";
import useFormat from "../../../contexts/useFormat.js";
import useLive from "../../../contexts/useLive.js";
import Text from "../../common/Text.jsx";
import { fitted } from "../../photo/pager/zoomRules.js";
import Thumbnail from "../../photo/Thumbnail.jsx";
import usePhotoLabel from "../../photo/usePhotoLabel.js";
import CardNotes from "./CardNotes.jsx";

const BORDER = space.s;
const CAPTION_HEIGHT = 46;
const LEAST = { width: 240, height: 160 };
const CAPTION_TEXT = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.3 };

/** The whole photo, uncropped, on a print of its own shape, with its date and size beneath. */
function CardFace({ id, room }) {
  const { library } = useCollection();
  const format = useFormat();
  const describe = usePhotoLabel();
  // A deleted card is still in flight when its photo reaches the trash.
  const photo = useLive(() => library.photo(id) ?? library.trashedPhoto(id), [library, id]);
  const bytes = useLive(() => library.sizes.get(id), [library, id]);
  // The decoded shape is upright, which the system's record need not be.
  const [decoded, setDecoded] = useState(null);
  if (!photo) return null;

  const most = {
    width: room.width - 2 * (space.list + BORDER),
    height: room.height - 2 * space.l - BORDER - CAPTION_HEIGHT
  };
  const { width, height } = fitted(most, decoded ?? photo);
  const frame = { width: Math.max(width, LEAST.width), height: Math.max(height, LEAST.height) };

  return (
    <View style={[styles.face, { width: frame.width }]}>
      <View accessible role="img" aria-label={describe(photo)} style={[styles.picture, frame]}>
        <Thumbnail
          enforceEarlyResizing
          uri={photo.uri}
          contentFit="contain"
          onLoad={({ source }) => setDecoded((first) => first ?? source)}
        />
      </View>
      <CardNotes id={id} style={styles.notes} />
      <View style={styles.caption}>
        <Text aria-hidden variant="hand" style={styles.date} {...CAPTION_TEXT}>
          {format.date(photo.takenAt)}
        </Text>
        {bytes > 0 && (
          <Text variant="small" color="secondText" {...CAPTION_TEXT}>
            {format.bytes(bytes)}
          </Text>
        )}
      </View>
    </View>
  );
}

export default memo(CardFace);

const styles = StyleSheet.create({
  face: { marginHorizontal: BORDER, marginTop: BORDER },
  picture: { overflow: "hidden", borderRadius: radius.band - BORDER },
  notes: { position: "absolute", left: space.s, right: space.s, bottom: CAPTION_HEIGHT + space.s },
  caption: {
    height: CAPTION_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    paddingHorizontal: space.s
  },
  date: { flex: 1 }
});
