import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import Icon from "../common/Icon.jsx";
import Row from "../common/Row.jsx";
import Section from "../common/Section.jsx";
import usePhotoAccess from "../onboarding/usePhotoAccess.js";
import useLanguageChoice from "./useLanguageChoice.js";

export default function GeneralSection() {
  const { t } = useTranslation("settings");
  const router = useRouter();
  const [languageName, chooseLanguage] = useLanguageChoice();
  const { access, openSettings, pickMore } = usePhotoAccess();

  return (
    <Section title={t("general")}>
      <Row icon="web" label={t("language")} detail={languageName} onPress={chooseLanguage} />
      <Row
        icon="image-outline"
        label={t("access.title")}
        detail={t(`access.${access}`)}
        end={<Icon name="open-in-new" size={20} color="outline" />}
        onPress={openSettings}
      />
      {access === "limited" && (
        <Row icon="image-plus-outline" label={t("access.pickMore")} onPress={pickMore} />
      )}
      <Row icon="trash-can-outline" label={t("trash")} onPress={() => router.navigate("/trash")} />
    </Section>
  );
}
