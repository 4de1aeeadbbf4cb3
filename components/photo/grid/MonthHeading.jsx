import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../../constants/colors.js";
import { size, space } from "../../../constants/layout.js";
import useFormat from "../../../contexts/useFormat.js";
import useLive from "../../../contexts/useLive.js";
import Icon from "../../common/Icon.jsx";
import Text from "../../common/Text.jsx";
import Touchable from "../../common/Touchable.jsx";
import SelectionMark from "../SelectionMark.jsx";

export const HEADING_HEIGHT = 48;
const LARGEST_TEXT = 1.5;

function MonthHeading({ month, top = 0, selection, onChooseMonth }) {
  const { t } = useTranslation("library");
  const format = useFormat();
  const isSelected = useLive(() => selection?.hasAll(month.ids), [selection, month]);
  const name = format.month(month.key);

  return (
    <View style={[styles.heading, { top }]}>
      <Touchable
        aria-label={t("months.jumpFrom", { month: name })}
        onPress={() => onChooseMonth(month)}
        style={[styles.part, styles.name]}
      >
        <Text
          variant="hand"
          numberOfLines={1}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={styles.name}
        >
          {name}
        </Text>
        <Icon name="chevron-down" size={size.smallIcon} color="secondText" />
      </Touchable>
      {selection && (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t("months.select", { month: name, count: month.ids.length })}
          onPress={() => selection.toggleAll(month.ids)}
          style={[styles.part, styles.whole]}
        >
          <Text variant="small" color="secondText" maxFontSizeMultiplier={LARGEST_TEXT}>
            {format.count(month.ids.length)}
          </Text>
          {selection.isActive ? (
            <SelectionMark isSelected={isSelected} />
          ) : (
            <Icon name="check-circle-outline" color="outline" />
          )}
        </Touchable>
      )}
    </View>
  );
}

export default memo(MonthHeading);

const styles = StyleSheet.create({
  heading: {
    position: "absolute",
    width: "100%",
    height: HEADING_HEIGHT,
    flexDirection: "row",
    justifyContent: "space-between",
    backgroundColor: colors.page
  },
  part: { flexDirection: "row", alignItems: "center", paddingLeft: space.l },
  name: { flexShrink: 1 },
  whole: { gap: space.s, paddingRight: space.l }
});
