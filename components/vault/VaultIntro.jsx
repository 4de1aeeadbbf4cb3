import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import Button from "../common/Button.jsx";
import Page from "../common/Page.jsx";
import GreetingArt from "../onboarding/art/GreetingArt.jsx";
import Poster from "../onboarding/Poster.jsx";

export default function VaultIntro({ header }) {
  const { t } = useTranslation("vault");
  const router = useRouter();
  return (
    <Page scrolls header={header}>
      <Poster
        art={<GreetingArt mood="locked" />}
        title={t("intro.title")}
        message={t("intro.message")}
      />
      <Button label={t("intro.start")} onPress={() => router.navigate("/vault/set-up")} />
    </Page>
  );
}
