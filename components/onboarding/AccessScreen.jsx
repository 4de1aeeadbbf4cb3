import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import useAction from "../../contexts/useAction.js";
import Button from "../common/Button.jsx";
import Footer from "../common/Footer.jsx";
import Page from "../common/Page.jsx";
import Points from "../common/Points.jsx";
import GreetingArt from "./art/GreetingArt.jsx";
import Poster from "./Poster.jsx";

const POINTS = {
  stay: "cellphone-lock",
  asks: "hand-back-right-outline",
  some: "image-check-outline"
};

export default function AccessScreen() {
  const { t } = useTranslation("onboarding");
  const { library } = useCollection();
  const [ask, isAsking] = useAction(library.requestAccess);

  const footer = (
    <Footer>
      <Button label={t("common:continue")} busy={isAsking} onPress={ask} />
    </Footer>
  );

  return (
    <Page scrolls footer={footer}>
      <Poster art={<GreetingArt mood="open" />} title={t("access.title")} />
      <Points icons={POINTS} wording="onboarding:access" />
    </Page>
  );
}
