import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { size } from "../../../constants/layout.js";
import Icon from "../../common/Icon.jsx";
import Touchable from "../../common/Touchable.jsx";
import { measureWriting } from "./handwriting.js";
import Writing from "./Writing.jsx";

const AS_WIDE_AS_PENCIL = "✎";
const NO_BREAK_SPACE = "\u00A0";

/** As `measureWriting`, for a whole note. */
export function measureNote({ caption, date }, hand) {
  const above = measureWriting(caption, hand.caption);
  const below = measureWriting(caption ? date : date + AS_WIDE_AS_PENCIL, hand.date);
  return {
    heightAt: (width) => above.heightAt(width) + below.heightAt(width),
    leastWidth: Math.max(above.leastWidth, below.leastWidth)
  };
}

/** The handwriting that goes with a print, in its `room` on the page. A tap rewrites it. */
export default function Note({ caption, date, hand, room, textAlign, tilt, ...rest }) {
  const { t } = useTranslation("albums");
  const { height, ...place } = room;
  const captionHeight = height - measureWriting(date, hand.date).heightAt(room.width);

  return (
    <Touchable
      aria-label={caption ? undefined : t("caption.write", { date })}
      accessibilityHint={caption ? t("caption.edit") : undefined}
      style={[styles.note, place, { transform: [{ rotate: `${tilt}deg` }] }]}
      {...rest}
    >
      {caption !== "" && (
        <Writing
          numberOfLines={Math.max(1, Math.floor(captionHeight / hand.caption.lineHeight))}
          style={[hand.caption, { textAlign }]}
        >
          {caption}
        </Writing>
      )}
      <Writing color="secondText" style={[hand.date, { textAlign }]}>
        {caption ? date : date + NO_BREAK_SPACE}
        {!caption && <Icon name="pencil-outline" size={13} color="outline" />}
      </Writing>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: { position: "absolute", minHeight: size.touch }
});
