import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { refuseTooManyPhotos } from "../../gallery/capsules/limits.js";

export default function useMakeCapsuleAction() {
  const { t } = useTranslation("capsules");
  const router = useRouter();

  return {
    key: "capsule",
    icon: "archive-clock-outline",
    label: t("make"),
    run(ids) {
      refuseTooManyPhotos(ids);
      router.navigate({ pathname: "/capsule/new", params: { photos: ids.join("-") } });
      return true;
    }
  };
}
