import { useTranslation } from "react-i18next";
import { useConfirm } from "../../contexts/DialogContext.js";
import { useGallery } from "../../contexts/GalleryContext.js";
import useAction from "../../contexts/useAction.js";
import useFormat from "../../contexts/useFormat.js";
import useSignal from "../../contexts/useSignal.js";
import Row from "../common/Row.jsx";
import Section from "../common/Section.jsx";

export default function AccountSection() {
  const { t } = useTranslation("settings");
  const format = useFormat();
  const confirm = useConfirm();
  const { account } = useGallery();
  const { provider, contact, displayName, createdAt, isExpired } = useSignal(account.session);

  const [signOut] = useAction(async () => {
    const isSure = await confirm({
      title: t("account.signOutQuestion"),
      message: t("account.signOutMessage"),
      confirmLabel: t("account.signOut")
    });
    if (isSure) await account.signOut();
  });

  return (
    <Section title={t("account.title")}>
      <Row
        icon={provider === "mail" ? "email-outline" : "cellphone"}
        label={provider === "mail" ? contact : displayName}
        detail={t("account.since", { date: format.date(createdAt) })}
      />
      {isExpired && (
        <Row
          icon="login"
          color="accent"
          label={t("account.signInAgain")}
          detail={t("account.expired")}
          onPress={account.askToSignIn}
        />
      )}
      <Row icon="logout" label={t("account.signOut")} end={null} onPress={signOut} />
    </Section>
  );
}
