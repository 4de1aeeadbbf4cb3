import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useServices } from "../../contexts/GalleryContext.js";
import Page from "../common/Page.jsx";
import Row from "../common/Row.jsx";
import Section from "../common/Section.jsx";
import Text from "../common/Text.jsx";
import TitleBar from "../common/TitleBar.jsx";
import VaultSettings from "../vault/VaultSettings.jsx";
import AccountSection from "./AccountSection.jsx";
import GeneralSection from "./GeneralSection.jsx";
import SortingSection from "./SortingSection.jsx";

export default function SettingsScreen() {
  const { t } = useTranslation("settings");
  const { phone } = useServices();
  const router = useRouter();
  const opening = (page) => () => router.navigate(`/settings/${page}`);

  return (
    <Page scrolls header={<TitleBar title={t("title")} />}>
      <AccountSection />
      <GeneralSection />
      <SortingSection />
      <VaultSettings />
      <Section title={t("about")}>
        <Row icon="shield-check-outline" label={t("privacy.title")} onPress={opening("privacy")} />
        <Row icon="help-circle-outline" label={t("help.title")} onPress={opening("help")} />
        <Row icon="script-text-outline" label={t("licences.title")} onPress={opening("licences")} />
      </Section>
      <Section>
        <Row
          icon="account-remove-outline"
          color="accent"
          label={t("deletion.title")}
          onPress={opening("delete-account")}
        />
      </Section>
      <Text variant="hand" color="secondText" centered>
        {t("version", { version: phone.appVersion })}
      </Text>
    </Page>
  );
}
