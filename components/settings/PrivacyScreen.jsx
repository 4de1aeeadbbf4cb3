import { useTranslation } from "react-i18next";
import MascotMessage from "../common/MascotMessage.jsx";
import Page from "../common/Page.jsx";
import Points from "../common/Points.jsx";
import TitleBar from "../common/TitleBar.jsx";
import LastRequest from "./LastRequest.jsx";

const POINTS = {
  text: "text-box-outline",
  account: "account-outline",
  vault: "lock-outline",
  tracking: "eye-off-outline"
};

export default function PrivacyScreen() {
  const { t } = useTranslation("settings");
  return (
    <Page scrolls header={<TitleBar title={t("privacy.title")} />}>
      <MascotMessage mood="locked" title={t("privacy.promise")} message={t("privacy.exception")} />
      <Points icons={POINTS} wording="settings:privacy" />
      <LastRequest />
    </Page>
  );
}
