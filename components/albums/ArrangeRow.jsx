import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, shadow, size, space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useFormat from "../../contexts/useFormat.js";
import useLive from "../../contexts/useLive.js";
import GlyphButton from "../common/GlyphButton.jsx";
import Icon from "../common/Icon.jsx";
import Text from "../common/Text.jsx";
import Touchable from "../common/Touchable.jsx";
import Thumbnail from "../photo/Thumbnail.jsx";
import usePhotoLabel from "../photo/usePhotoLabel.js";

const HOLD = 220;

/** `onUp` and `onDown` are absent at the album's ends. */
export default function ArrangeRow({ albumId, id, isHeld, onHold, onPress, onUp, onDown }) {
  const { t } = useTranslation("albums");
  const { albums, library } = useCollection();
  const format = useFormat();
  const describe = usePhotoLabel();
  const shown = useLive(() => library.photo(id), [library, id]);
  const caption = useLive(() => albums.caption(albumId, id), [albums, albumId, id]);
  if (!shown) return null;

  const photo = describe(shown);
  return (
    <View testID={isHeld ? "lifted" : "arranged"} style={[styles.row, isHeld && styles.held]}>
      <Touchable
        aria-label={caption ? `${caption}, ${format.dateTime(shown.takenAt)}` : photo}
        delayLongPress={HOLD}
        onLongPress={onHold}
        onPress={onPress}
        style={styles.grip}
      >
        <View style={styles.handle}>
          <Icon name="drag-vertical" color="outline" />
          <Thumbnail uri={shown.uri} fromTop={shown.isScreenshot} style={styles.picture} />
        </View>
        <View style={styles.words}>
          <Text variant="hand" numberOfLines={2} maxFontSizeMultiplier={1.5} style={styles.writing}>
            {caption || format.day(shown.takenAt)}
          </Text>
          <Text variant="caption" color="secondText">
            {caption ? format.date(shown.takenAt) : new Date(shown.takenAt).getFullYear()}
          </Text>
        </View>
      </Touchable>
      <GlyphButton
        icon="arrow-up"
        label={t("arrange.up", { photo })}
        disabled={!onUp}
        onPress={onUp}
      />
      <GlyphButton
        icon="arrow-down"
        label={t("arrange.down", { photo })}
        disabled={!onDown}
        onPress={onDown}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: space.m,
    marginVertical: space.xs,
    paddingHorizontal: space.hair,
    borderRadius: radius.band,
    backgroundColor: colors.card,
    ...shadow.card
  },
  held: { transform: [{ rotate: "-1deg" }, { scale: 1.02 }], ...shadow.raised },
  grip: { flex: 1, flexDirection: "row", alignItems: "center", paddingVertical: space.s },
  handle: { flexDirection: "row", alignItems: "center", touchAction: "none" },
  picture: { width: size.bar, height: size.bar, borderRadius: radius.field },
  words: { flex: 1, paddingLeft: space.m },
  writing: { fontSize: 20, lineHeight: 23 }
});
