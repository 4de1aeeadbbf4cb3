import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useConfirm } from "../../contexts/DialogContext.js";
import useAction from "../../contexts/useAction.js";
import useSignal from "../../contexts/useSignal.js";
import Section from "../common/Section.jsx";
import SwitchRow from "../common/SwitchRow.jsx";

export default function SortingSection() {
  const { t } = useTranslation("settings");
  const confirm = useConfirm();
  const { prefs } = useCollection().screenshots.sorting;
  const { isEnabled, wifiOnly } = useSignal(prefs);

  const askConsent = () =>
    confirm({
      title: t("sorting.question"),
      message: t("sorting.note"),
      confirmLabel: t("sorting.agree")
    });
  const [setEnabled] = useAction(async (isOn) => {
    const wasAsked = isEnabled !== null;
    if (wasAsked || (await askConsent())) await prefs.update({ isEnabled: isOn });
  });
  const [setWifiOnly] = useAction((isOn) => prefs.update({ wifiOnly: isOn }));

  return (
    <Section title={t("sorting.title")} note={t("sorting.note")}>
      <SwitchRow
        icon="shape-outline"
        label={t("sorting.enabled")}
        value={Boolean(isEnabled)}
        onValueChange={setEnabled}
      />
      <SwitchRow
        icon="wifi"
        label={t("sorting.wifiOnly")}
        value={wifiOnly}
        onValueChange={setWifiOnly}
      />
    </Section>
  );
}
