import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useToast } from "../../contexts/ToastContext.js";
import useChooseCategory from "./useChooseCategory.js";

export default function useScreenshotActions() {
  const { t } = useTranslation("screenshots");
  const { library, screenshots } = useCollection();
  const chooseCategory = useChooseCategory();
  const toast = useToast();

  const treatAs = (key, icon, isScreenshot) => ({
    key,
    icon,
    label: t(`${key}.label`),
    appliesTo: (ids) => ids.some((id) => screenshots.includes(id) !== isScreenshot),
    async run(ids) {
      await library.treatAsScreenshots(ids, isScreenshot);
      toast(t(`${key}.done`));
      return true;
    }
  });

  return [
    {
      key: "changeCategory",
      icon: "tag-outline",
      label: t("changeCategory"),
      appliesTo: (ids) => ids.some(screenshots.includes),
      run: (ids) => chooseCategory(ids.filter(screenshots.includes))
    },
    treatAs("asScreenshot", "text-recognition", true),
    treatAs("asPhoto", "image-outline", false)
  ];
}
