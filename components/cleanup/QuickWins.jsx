import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useLiveInFront from "../../contexts/useLiveInFront.js";
import useSignal from "../../contexts/useSignal.js";
import { LARGEST, OLD_SCREENSHOTS } from "../../gallery/cleanup/piles.js";
import Row from "../common/Row.jsx";
import Section from "../common/Section.jsx";
import Text from "../common/Text.jsx";
import useTotalWords from "./useTotalWords.js";

const notKnownYet = () => ({ count: 0, unmeasured: true });

/** What stands above the months: the two piles that free the most for the least. */
export default function QuickWins() {
  const { t } = useTranslation("cleanup");
  return (
    <View style={styles.block}>
      <Text role="heading" variant="hand" style={styles.heading}>
        {t("quickWins")}
      </Text>
      <Section>
        <QuickWin pileKey={LARGEST} icon="weight" />
        <View style={styles.line} />
        <QuickWin pileKey={OLD_SCREENSHOTS} icon="cellphone-screenshot" />
      </Section>
      <Text role="heading" variant="hand" style={styles.heading}>
        {t("byMonth")}
      </Text>
    </View>
  );
}

function QuickWin({ pileKey, icon }) {
  const { t } = useTranslation("cleanup");
  const router = useRouter();
  const inWords = useTotalWords();
  const { library, cleanup } = useCollection();
  const isLoaded = useSignal(library.isLoaded);
  const total = useLiveInFront(isLoaded ? cleanup.quickWins[pileKey] : notKnownYet);
  const { count, unmeasured } = total;
  const whyNone = t(unmeasured ? "measuring" : "nothingToReview");

  return (
    <Row
      icon={icon}
      label={t(`offers.${pileKey}`)}
      detail={count ? inWords.countAndSize(total) : whyNone}
      onPress={count ? () => router.navigate(`/deck/${pileKey}`) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  block: { gap: space.s, paddingHorizontal: space.list, paddingTop: space.s },
  heading: { marginTop: space.s },
  line: { height: 1, marginHorizontal: space.l, backgroundColor: colors.line }
});
