import { useTranslation } from "react-i18next";
import { useStage } from "../../contexts/CollectionContext.js";
import { useGallery } from "../../contexts/GalleryContext.js";
import useAndroidBack from "../../contexts/useAndroidBack.js";
import useSignal from "../../contexts/useSignal.js";
import describeError from "../../utils/describeError.js";
import Banner from "../common/Banner.jsx";
import Button from "../common/Button.jsx";
import Footer from "../common/Footer.jsx";
import Page from "../common/Page.jsx";
import StrandedVaultOffer from "../vault/StrandedVaultOffer.jsx";
import GreetingArt from "./art/GreetingArt.jsx";
import DeletionStatus from "./DeletionStatus.jsx";
import LanguageBar from "./LanguageBar.jsx";
import Poster from "./Poster.jsx";

export default function SignInScreen() {
  const { t } = useTranslation("onboarding");
  const { account } = useGallery();
  const hasExpired = useStage() === "expired";
  const { phase, error, wasDismissed } = useSignal(account.signIn.state);
  useAndroidBack(hasExpired, account.postponeSignIn);

  const label = error ? t("common:retry") : t(wasDismissed ? "signIn.resume" : "signIn.start");
  const footer = (
    <Footer>
      {error && <Banner tone="warning" message={describeError(error, t)} />}
      {wasDismissed && <Banner message={t("signIn.dismissed")} />}
      <Button label={label} busy={phase !== "idle"} onPress={account.signIn.start} />
      {hasExpired && (
        <Button kind="text" label={t("common:notNow")} onPress={account.postponeSignIn} />
      )}
    </Footer>
  );

  return (
    <Page scrolls header={<LanguageBar />} footer={footer}>
      <DeletionStatus />
      <Poster
        art={<GreetingArt mood={hasExpired ? "sleepy" : "plain"} />}
        title={t(hasExpired ? "expired.title" : "signIn.title")}
        message={t(hasExpired ? "expired.message" : "signIn.message")}
      />
      {!hasExpired && <StrandedVaultOffer />}
    </Page>
  );
}
