import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../../constants/layout.js";
import useAction from "../../contexts/useAction.js";
import Banner from "../common/Banner.jsx";
import Button from "../common/Button.jsx";
import EmptyState from "../common/EmptyState.jsx";
import Loading from "../common/Loading.jsx";
import Page from "../common/Page.jsx";
import ForgotPin from "./ForgotPin.jsx";
import PinEntry from "./pin/PinEntry.jsx";
import useBiometrics from "./useBiometrics.js";
import useLock from "./useLock.js";

/** The PIN pad, or why there can be none, and the way on for an owner with no working PIN. */
export default function ShutVault({ header, phase, onPin, onBiometrics }) {
  const { t } = useTranslation("vault");
  const { state, sign } = useBiometrics();
  const [isRestoring, setIsRestoring] = useState(false);
  const [retry, isRetrying] = useAction(useLock().refresh);

  const restoreButton = (label) => (
    <Button kind="text" label={label} onPress={() => setIsRestoring(true)} />
  );

  if (isRestoring) return <ForgotPin onBack={() => setIsRestoring(false)} />;
  if (phase === "locked") {
    return (
      <Page scrolls header={header} contentStyle={styles.lock}>
        {state === "changed" && <Banner icon={sign?.icon} message={t("biometrics.changed")} />}
        <PinEntry
          title={t("pin.enter")}
          otherWay={state === "on" ? { ...sign, onPress: onBiometrics } : null}
          onSubmit={onPin}
        >
          {restoreButton(t("forgot.link"))}
        </PinEntry>
      </Page>
    );
  }

  return (
    <Page header={header}>
      {phase === "checking" ? (
        <Loading />
      ) : (
        <EmptyState
          mood="searching"
          title={t(`${phase}.title`)}
          message={t(`${phase}.message`)}
          action={{ label: t("common:retry"), busy: isRetrying, onPress: retry }}
        >
          {phase === "keyless" && restoreButton(t("forgot.title"))}
        </EmptyState>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  lock: { gap: space.s }
});
