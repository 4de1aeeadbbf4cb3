import { useTranslation } from "react-i18next";
import licences from "../../assets/licences.json";
import Page from "../common/Page.jsx";
import Section from "../common/Section.jsx";
import Text from "../common/Text.jsx";
import TitleBar from "../common/TitleBar.jsx";
import Disclosure from "./Disclosure.jsx";

export default function LicencesScreen() {
  const { t } = useTranslation("settings");
  return (
    <Page scrolls header={<TitleBar title={t("licences.title")} />}>
      <Text color="secondText" centered>
        {t("licences.thanks")}
      </Text>
      <Section>
        {licences.works.map(({ name, licence, notice }) => (
          <Disclosure key={name} label={name} detail={licence} text={licences.notices[notice]} />
        ))}
      </Section>
    </Page>
  );
}
