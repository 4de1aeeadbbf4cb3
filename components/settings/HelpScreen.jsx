import { useTranslation } from "react-i18next";
import Page from "../common/Page.jsx";
import Section from "../common/Section.jsx";
import TitleBar from "../common/TitleBar.jsx";
import Disclosure from "./Disclosure.jsx";

export default function HelpScreen() {
  const { t } = useTranslation("settings");
  const questionsByTab = t("help.topics", { returnObjects: true });

  return (
    <Page scrolls header={<TitleBar title={t("help.title")} />}>
      {Object.entries(questionsByTab).map(([tab, questions]) => (
        <Section key={tab} title={t(`common:tabs.${tab}`)}>
          {Object.entries(questions).map(([name, { question, answer }]) => (
            <Disclosure key={name} label={question} text={answer} />
          ))}
        </Section>
      ))}
    </Page>
  );
}
