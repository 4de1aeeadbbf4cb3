import { useTranslation } from "react-i18next";
import useGoBack from "../../contexts/useGoBack.js";
import Page from "../common/Page.jsx";
import TitleBar from "../common/TitleBar.jsx";
import PinEntry from "./pin/PinEntry.jsx";
import useBiometrics from "./useBiometrics.js";
import useLock from "./useLock.js";

/** Turning biometrics on takes the PIN, since anyone who can unlock the phone can enrol a finger. */
export default function BiometricsScreen() {
  const { t } = useTranslation("vault");
  const lock = useLock();
  const { sign } = useBiometrics();
  const goBack = useGoBack();
  return (
    <Page scrolls header={<TitleBar title={sign?.label ?? t("title")} />}>
      <PinEntry
        title={t("pin.enter")}
        onSubmit={(pin) => lock.turnBiometricsOn(pin).then(goBack)}
      />
    </Page>
  );
}
