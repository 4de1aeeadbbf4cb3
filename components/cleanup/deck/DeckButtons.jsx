import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../../constants/colors.js";
import { radius, shadow, size, space } from "../../../constants/layout.js";
import { useConfirm } from "../../../contexts/DialogContext.js";
import useAction from "../../../contexts/useAction.js";
import useLive from "../../../contexts/useLive.js";
import { KEPT } from "../../../gallery/cleanup/review.js";
import Footer from "../../common/Footer.jsx";
import Icon from "../../common/Icon.jsx";
import Text from "../../common/Text.jsx";
import Touchable from "../../common/Touchable.jsx";
import SIDES, { LEFT, RIGHT } from "./sides.js";

const LARGE = 64;

/**
 * A button for each gesture. Undo keeps its place on the summary, and nothing takes that of Keep or
 * Delete, so one tap too many does nothing.
 */
export default function DeckButtons({ pile, isFinished, onThrow, onOpen, onUndo }) {
  const { t } = useTranslation("cleanup");

  const verdictButton = (side) => (
    <RoundButton
      key={side}
      icon={SIDES[side].icon}
      fill={SIDES[side].color}
      label={t(`verdicts.${SIDES[side].verdict}`)}
      onPress={() => onThrow(side)}
    />
  );

  return (
    <Footer row style={styles.row}>
      <RoundButton icon="undo" label={t("common:undo")} disabled={!onUndo} onPress={onUndo} />
      {isFinished ? (
        <StartOverButton pile={pile} />
      ) : (
        <>
          {[LEFT, RIGHT].map(verdictButton)}
          <RoundButton icon="arrow-expand" label={t("enlarge")} onPress={onOpen} />
        </>
      )}
    </Footer>
  );
}

function StartOverButton({ pile }) {
  const { t } = useTranslation("cleanup");
  const confirm = useConfirm();
  const hasKept = useLive(() => pile.total(KEPT).count > 0, [pile]);
  const label = t("startOver.label");
  const [startOver] = useAction(async () => {
    const question = { title: t("startOver.title"), message: t("startOver.message") };
    if (await confirm({ ...question, confirmLabel: label })) await pile.startOver();
  });
  return <RoundButton icon="cards-outline" label={label} disabled={!hasKept} onPress={startOver} />;
}

function RoundButton({ icon, label, fill, disabled, onPress }) {
  const large = fill && { width: LARGE, height: LARGE, margin: 0, backgroundColor: colors[fill] };
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.off]}
    >
      <View style={[styles.disc, large]}>
        <Icon name={icon} size={fill ? LARGE / 2 : size.icon} color={fill ? "onAccent" : "text"} />
      </View>
      <Text variant="caption" strong={fill} centered numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "space-between", backgroundColor: colors.clear },
  button: { width: "25%", alignItems: "center", gap: space.xs, paddingBottom: space.m },
  off: { opacity: 0.35 },
  disc: {
    width: size.button,
    height: size.button,
    margin: (LARGE - size.button) / 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.card,
    ...shadow.card
  }
});
