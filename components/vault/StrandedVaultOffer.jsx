import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useChoose } from "../../contexts/DialogContext.js";
import { useGallery } from "../../contexts/GalleryContext.js";
import useAction from "../../contexts/useAction.js";
import useSignal from "../../contexts/useSignal.js";
import findVaults from "../../gallery/vault/findVaults.js";
import Banner from "../common/Banner.jsx";

/** Shown where the app cannot go on: a lost number, a dead server or a bad database strands no photo. */
export default function StrandedVaultOffer({ message }) {
  const { t } = useTranslation("vault");
  const { services, account, report } = useGallery();
  const choose = useChoose();
  const isWiping = useSignal(account.deletion.status) === "wiping";
  const [vaults, setVaults] = useState([]);

  useEffect(() => void findVaults(services).then(setVaults, report), [services, report, isWiping]);

  const [open] = useAction(async () => {
    const options = vaults.map(({ ownerKey, count }, at) => ({
      value: ownerKey,
      icon: "lock-outline",
      label: t("stranded.numbered", { number: at + 1 }),
      detail: t("common:photos", { count })
    }));
    const ownerKey =
      options.length > 1 ? await choose({ title: t("stranded.which"), options }) : options[0].value;
    if (ownerKey) await account.visit(ownerKey);
  });

  if (!vaults.length) return null;
  return (
    <Banner
      icon="lock-outline"
      message={message ?? t("stranded.message")}
      action={{ label: t("stranded.open"), onPress: open }}
    />
  );
}
