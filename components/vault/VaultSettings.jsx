import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import useAction from "../../contexts/useAction.js";
import useLive from "../../contexts/useLive.js";
import useSignal from "../../contexts/useSignal.js";
import Row from "../common/Row.jsx";
import Section from "../common/Section.jsx";
import SwitchRow from "../common/SwitchRow.jsx";
import useBiometrics from "./useBiometrics.js";
import useLock from "./useLock.js";

export default function VaultSettings() {
  const { t } = useTranslation("vault");
  const router = useRouter();
  const lock = useLock();
  const isSet = useLive(() => lock.isSet(), [lock]);
  const isUnset = useSignal(lock.phase) === "unset";
  const hasCode = useSignal(lock.recoveryStatus) === "kept";
  const { state, sign } = useBiometrics();
  const [turnOff] = useAction(lock.turnBiometricsOff);
  const open = (page) => router.navigate(`/vault/${page}`);

  if (!isSet) {
    const label = t(isUnset ? "intro.start" : "forgot.title");
    return (
      <Section title={t("title")}>
        <Row icon="lock-outline" label={label} onPress={() => open("set-up")} />
      </Section>
    );
  }

  return (
    <Section title={t("title")}>
      <Row icon="dialpad" label={t("pin.change")} onPress={() => open("pin")} />
      {sign && (
        <SwitchRow
          {...sign}
          value={state === "on"}
          onValueChange={(isWanted) => (isWanted ? open("biometrics") : turnOff())}
        />
      )}
      <Row
        icon="key-outline"
        label={t("recovery.title")}
        detail={t(hasCode ? "recovery.renew" : "recovery.none")}
        onPress={() => open("recovery-code")}
      />
    </Section>
  );
}
