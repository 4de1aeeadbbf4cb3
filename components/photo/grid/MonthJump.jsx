import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../../constants/colors.js";
import { radius, size, space } from "../../../constants/layout.js";
import useFormat from "../../../contexts/useFormat.js";
import Chip from "../../common/Chip.jsx";
import Text from "../../common/Text.jsx";
import Touchable from "../../common/Touchable.jsx";

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, at) => String(at + 1).padStart(2, "0"));
const yearOf = (month) => month.key.slice(0, -3);

/** The years that have photos, and the months of the chosen one. */
export default function MonthJump({ months, current, onJump }) {
  const { t } = useTranslation("library");
  const format = useFormat();
  const [year, setYear] = useState(yearOf(current));

  function drawMonth(number) {
    const key = `${year}-${number}`;
    const month = months.find((each) => each.key === key);
    const count = month?.ids.length ?? 0;
    const isCurrent = key === current.key;
    return (
      <Touchable
        key={number}
        aria-label={t("months.withCount", { month: format.monthName(key), count })}
        disabled={!month}
        onPress={() => onJump(month)}
        style={[styles.month, isCurrent && styles.current, !month && styles.empty]}
      >
        <Text
          variant="hand"
          color={isCurrent ? "onAccent" : "text"}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {format.monthName(key)}
        </Text>
        <Text variant="caption" color={isCurrent ? "onAccent" : "secondText"}>
          {format.count(count)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t("months.year")} style={styles.years}>
        {[...new Set(months.map(yearOf))].map((each) => (
          <Chip key={each} label={each} selected={each === year} onPress={() => setYear(each)} />
        ))}
      </View>
      <View style={styles.months}>{MONTH_NUMBERS.map(drawMonth)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.m, paddingHorizontal: space.m },
  years: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xs },
  months: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
  month: {
    flexGrow: 1,
    flexBasis: "30%",
    minHeight: size.bar,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.button,
    borderColor: colors.line,
    backgroundColor: colors.card
  },
  current: { borderColor: colors.accent, backgroundColor: colors.accent },
  empty: { opacity: 0.35 }
});
