import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import colors from "../../../constants/colors.js";
import { radius, space } from "../../../constants/layout.js";
import useLive from "../../../contexts/useLive.js";
import SelectionMark from "../SelectionMark.jsx";
import Thumbnail from "../Thumbnail.jsx";
import { LONG_PRESS } from "./SweepArea.jsx";

function GridCell({ id, left, top, width, height, shared }) {
  const { selection, photoOf, labelOf, describe, Picture, Overlay, open } = shared;
  const { isSelected, label, uri, isScreenshot } = useLive(() => {
    const photo = photoOf?.(id);
    return {
      isSelected: selection?.has(id),
      label: labelOf?.(id) ?? describe(photo),
      uri: photo?.uri,
      isScreenshot: photo?.isScreenshot
    };
  }, [id, selection, photoOf, labelOf, describe]);
  const isSelecting = selection?.isActive;
  const role = isSelecting ? "checkbox" : "button";
  const place = { position: "absolute", left, top, width, height };
  const frame = isSelected ? [place, styles.selected] : place;

  // The control lies over the picture, so that a change of role leaves the picture mounted. A plain
  // cell is those two views alone, since each one more is paid for on every row that scrolls in.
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
      <Pressable
        key={role}
        testID="photo"
        role={role}
        aria-checked={isSelecting ? isSelected : undefined}
        aria-label={label}
        delayLongPress={LONG_PRESS}
        onPress={() => (isSelecting ? selection.toggle(id) : open(id))}
        onLongPress={selection && (() => selection.add(id))}
        style={({ pressed }) => (pressed ? [place, styles.pressed] : place)}
      >
        {isSelecting && <SelectionMark isOnPicture isSelected={isSelected} style={styles.mark} />}
      </Pressable>
    </>
  );
}

export default memo(GridCell);

const styles = StyleSheet.create({
  backing: { backgroundColor: colors.blush },
  selected: { overflow: "hidden", borderRadius: radius.field, transform: [{ scale: 0.84 }] },
  pressed: { opacity: 0.4, backgroundColor: colors.page },
  mark: { position: "absolute", top: space.xs, right: space.xs }
});
