import { useRouter } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import useShowError from "../../contexts/useShowError.js";
import useSignal from "../../contexts/useSignal.js";
import Banner from "../common/Banner.jsx";

/** For the delete-account screen. A vault that cannot be counted is not taken for an empty one. */
export default function VaultLossWarning() {
  const { t } = useTranslation("vault");
  const router = useRouter();
  const { vault } = useCollection();
  const showError = useShowError();
  const count = useSignal(vault.items)?.length;
  const isUnset = useSignal(vault.lock.phase) === "unset";

  useEffect(() => void vault.load().catch(showError), [vault, showError]);
  if (isUnset || count === 0) return null;

  return (
    <Banner
      tone="warning"
      message={count ? t("loss.count", { count }) : t("loss.uncounted")}
      action={{ label: t("loss.exportFirst"), onPress: () => router.navigate("/vault/export") }}
    />
  );
}
