import { memo } from "react";
import { Pressable, StyleSheet } from "react-native";
import colors from "../../../constants/colors.js";
import { space } from "../../../constants/layout.js";
import useLive from "../../../contexts/useLive.js";
import SelectionMark from "../SelectionMark.jsx";
import { LONG_PRESS } from "./SweepArea.jsx";

/** Lies over a picture, names it and takes its taps. */
function CellControl({ id, left, top, width, height, shared }) {
  const { selection, photoOf, labelOf, describe, open } = shared;
  const { isSelected, label } = useLive(
    () => ({ isSelected: selection?.has(id), label: labelOf?.(id) ?? describe(photoOf?.(id)) }),
    [id, selection, photoOf, labelOf, describe]
  );
  const isSelecting = selection?.isActive;
  const role = isSelecting ? "checkbox" : "button";
  const place = { left, top, width, height };

  return (
    <Pressable
      key={role}
      testID="photo"
      role={role}
      aria-checked={isSelecting ? isSelected : undefined}
      aria-label={label}
      delayLongPress={LONG_PRESS}
      onPress={() => (isSelecting ? selection.toggle(id) : open(id))}
      onLongPress={selection && (() => selection.add(id))}
      style={({ pressed }) => [styles.control, place, pressed && styles.pressed]}
    >
      {isSelecting && <SelectionMark isOnPicture isSelected={isSelected} style={styles.mark} />}
    </Pressable>
  );
}

export default memo(CellControl);

const styles = StyleSheet.create({
  control: { position: "absolute" },
  pressed: { opacity: 0.4, backgroundColor: colors.page },
  mark: { position: "absolute", top: space.xs, right: space.xs }
});
