import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useGallery } from "../../contexts/GalleryContext.js";
import useAction from "../../contexts/useAction.js";
import useAndroidBack from "../../contexts/useAndroidBack.js";
import Button from "../common/Button.jsx";
import Footer from "../common/Footer.jsx";
import Page from "../common/Page.jsx";
import ClearingArt from "./art/ClearingArt.jsx";
import FindingArt from "./art/FindingArt.jsx";
import KeepingArt from "./art/KeepingArt.jsx";
import DeletionStatus from "./DeletionStatus.jsx";
import LanguageBar from "./LanguageBar.jsx";
import Pager from "./Pager.jsx";
import Poster from "./Poster.jsx";

const PANELS = Object.entries({ find: FindingArt, clear: ClearingArt, keep: KeepingArt });

export default function WelcomeScreen() {
  const { t } = useTranslation("onboarding");
  const { prefs } = useGallery();
  const [index, setIndex] = useState(0);
  const [finish] = useAction(() => prefs.update({ isWelcomed: true }));
  const isLast = index === PANELS.length - 1;
  useAndroidBack(index > 0, () => setIndex(index - 1));

  const skip = !isLast && <Button kind="text" label={t("welcome.skip")} onPress={finish} />;
  const footer = (
    <Footer>
      <Button
        label={isLast ? t("welcome.start") : t("common:next")}
        onPress={isLast ? finish : () => setIndex(index + 1)}
      />
    </Footer>
  );

  return (
    <Page header={<LanguageBar action={skip} />} footer={footer}>
      <ScrollView style={styles.status}>
        <DeletionStatus inset />
      </ScrollView>
      <Pager index={index} onIndexChange={setIndex}>
        {PANELS.map(([name, Art]) => (
          <Poster
            key={name}
            art={<Art />}
            title={t(`welcome.${name}.title`)}
            message={t(`welcome.${name}.message`)}
          />
        ))}
      </Pager>
    </Page>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 0, maxHeight: "50%" }
});
