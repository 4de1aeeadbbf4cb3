import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { space } from "../../../constants/layout.js";
import { MAX_PIN_LENGTH } from "../../../constants/limits.js";
import { useServices } from "../../../contexts/GalleryContext.js";
import useAction from "../../../contexts/useAction.js";
import useSignal from "../../../contexts/useSignal.js";
import describeError from "../../../utils/describeError.js";
import Text from "../../common/Text.jsx";
import useMeasured from "../../common/useMeasured.js";
import GreetingArt from "../../onboarding/art/GreetingArt.jsx";
import useLock from "../useLock.js";
import useSecretState from "../useSecretState.js";
import PinBeads from "./PinBeads.jsx";
import PinPad from "./PinPad.jsx";
import WaitLeft from "./WaitLeft.jsx";

const SMALLEST_ART = 64;

/**
 * Asks for one PIN, and shows why if `onSubmit` rejects. One that `isNew` is no guess, so it can be
 * typed during a lockout. `complaint` is a refusal to begin with.
 */
export default function PinEntry({ title, hint, complaint, isNew, otherWay, onSubmit, children }) {
  const { t } = useTranslation("vault");
  const { haptics } = useServices();
  const lock = useLock();
  const isBarred = useSignal(lock.isBarred) && !isNew;
  const [pin, setPin] = useSecretState();
  const [refusal, setRefusal] = useState(complaint);
  const [{ height: artRoom }, measureArt] = useMeasured();

  function edit(change) {
    haptics.select();
    setRefusal(null);
    setPin(change);
  }

  const [submit] = useAction(async () => {
    setPin("");
    try {
      await onSubmit(pin);
    } catch (error) {
      haptics.error();
      AccessibilityInfo.announceForAccessibility(describeError(error, t));
      if (error.code !== "pin_barred") setRefusal(describeError(error, t));
    }
  });

  const isRefused = Boolean(refusal) || isBarred;
  return (
    <View style={styles.entry}>
      <View aria-hidden onLayout={measureArt} style={styles.art}>
        {artRoom >= SMALLEST_ART && <GreetingArt mood={isBarred ? "sleepy" : "locked"} />}
      </View>
      <Text role="heading" variant="heading" centered maxFontSizeMultiplier={1.4}>
        {isBarred ? t("pin.barred") : title}
      </Text>
      <PinBeads count={pin.length} isRefused={isRefused} />
      <Text
        variant="small"
        centered
        color={isRefused ? "accent" : "secondText"}
        maxFontSizeMultiplier={1.4}
        style={styles.note}
      >
        {isBarred ? <WaitLeft /> : (refusal ?? hint)}
      </Text>
      <PinPad
        length={pin.length}
        disabled={isBarred}
        otherWay={otherWay}
        onDigit={(digit) => edit((typed) => (typed + digit).slice(0, MAX_PIN_LENGTH))}
        onErase={() => edit((typed) => typed.slice(0, -1))}
        onSubmit={submit}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.xs },
  art: { flexGrow: 1, alignSelf: "stretch", maxHeight: 190 },
  note: { minHeight: 28, fontVariant: ["tabular-nums"] }
});
