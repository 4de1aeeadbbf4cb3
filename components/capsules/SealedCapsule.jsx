import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useBottomInset from "../../contexts/useBottomInset.js";
import useFormat from "../../contexts/useFormat.js";
import useSignal from "../../contexts/useSignal.js";
import Banner from "../common/Banner.jsx";
import Text from "../common/Text.jsx";
import usePhotoAccess from "../onboarding/usePhotoAccess.js";
import Scene from "./scene/Scene.jsx";
import { CUES, during, NUDGE, SEALING } from "./scene/script.js";
import usePerformance from "./scene/usePerformance.js";
import useStaging from "./scene/useStaging.js";

const NONE = [];
const HEIGHT_SHARE = 0.43;

/** The locked chest over its date. Given the `photoIds` just chosen, it first takes them in. */
export default function SealedCapsule({ capsule, title, photoIds = NONE }) {
  const { t } = useTranslation("capsules");
  const format = useFormat();
  const { openSettings } = usePhotoAccess();
  const remindersAreOff = useSignal(useCollection().capsules.remindersAreOff);
  const paddingBottom = useBottomInset() + space.list;
  const staging = useStaging(photoIds.length, HEIGHT_SHARE);
  const [time, play] = usePerformance(photoIds.length ? SEALING : NUDGE);
  const appearing = useAnimatedStyle(() => ({ opacity: 1 - during(time.get(), CUES.lock) }));

  useEffect(play, [play]);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ paddingBottom }}>
      <Scene {...{ time, staging, photoIds }} delay={capsule.delay} endsShut />
      <Animated.View style={[styles.words, appearing]}>
        <Text
          role="heading"
          aria-live="polite"
          variant="title"
          maxFontSizeMultiplier={1.3}
          centered
          style={styles.title}
        >
          {title}
        </Text>
        <Text color="secondText" centered>
          {t("opensOn")}
        </Text>
        <Text variant="handTitle" maxFontSizeMultiplier={1.3} color="accent" centered>
          {format.date(capsule.dueAt)}
        </Text>
        <Text variant="small" color="secondText" centered>
          {t("opensAt", { time: format.time(capsule.dueAt) })}
        </Text>
        {remindersAreOff && (
          <Banner
            icon="bell-off-outline"
            message={t("remindersOff")}
            action={{ label: t("turnOn"), onPress: openSettings }}
            style={styles.notice}
          />
        )}
      </Animated.View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: space.list },
  title: { marginBottom: space.list },
  notice: { marginTop: space.list }
});
