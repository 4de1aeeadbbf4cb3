import { memo } from "react";
import { StyleSheet, View } from "react-native";
import colors from "../../../constants/colors.js";
import { radius } from "../../../constants/layout.js";
import useLive from "../../../contexts/useLive.js";
import Thumbnail from "../Thumbnail.jsx";

/** A plain picture is one view alone, since each one more is paid for on every row that scrolls in. */
function CellPicture({ id, left, top, width, height, shared }) {
  const { selection, photoOf, Picture, Overlay } = shared;
  const { isSelected, uri, isScreenshot } = useLive(() => {
    const photo = photoOf?.(id);
    return { isSelected: selection?.has(id), uri: photo?.uri, isScreenshot: photo?.isScreenshot };
  }, [id, selection, photoOf]);
  const place = { position: "absolute", left, top, width, height };
  const frame = isSelected ? [place, styles.selected] : place;

  return (
    <>
      {isSelected && <View style={[place, styles.backing]} />}
      {Picture || Overlay ? (
        <View aria-hidden style={[frame, styles.backing]}>
          {Picture ? <Picture key={id} id={id} /> : <Thumbnail uri={uri} fromTop={isScreenshot} />}
          {Overlay && <Overlay id={id} />}
        </View>
      ) : (
        <Thumbnail uri={uri} fromTop={isScreenshot} style={frame} />
      )}
    </>
  );
}

export default memo(CellPicture);

const styles = StyleSheet.create({
  backing: { backgroundColor: colors.blush },
  selected: { overflow: "hidden", borderRadius: radius.field, transform: [{ scale: 0.84 }] }
});
