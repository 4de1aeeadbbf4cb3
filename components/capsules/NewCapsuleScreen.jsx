import { useState } from "react";
import { useTranslation } from "react-i18next";
import useGoBack from "../../contexts/useGoBack.js";
import Button from "../common/Button.jsx";
import Footer from "../common/Footer.jsx";
import Page from "../common/Page.jsx";
import TitleBar from "../common/TitleBar.jsx";
import CapsuleForm from "./making/CapsuleForm.jsx";
import SealedCapsule from "./SealedCapsule.jsx";

export default function NewCapsuleScreen({ givenIds }) {
  const { t } = useTranslation("capsules");
  const goBack = useGoBack();
  const [sealed, setSealed] = useState(null);

  if (!sealed) return <CapsuleForm givenIds={givenIds} onSealed={setSealed} />;
  return (
    <Page
      header={<TitleBar title={t("new")} />}
      footer={
        <Footer>
          <Button label={t("common:done")} onPress={goBack} />
        </Footer>
      }
    >
      <SealedCapsule title={t("sealed")} {...sealed} />
    </Page>
  );
}
