import { useTranslation } from "react-i18next";
import { CATEGORIES, CATEGORY_ICONS } from "../../constants/categories.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useChoose } from "../../contexts/DialogContext.js";
import { useToast } from "../../contexts/ToastContext.js";

/** Asks for a category and gives it to the screenshots. Resolves false if none was chosen. */
export default function useChooseCategory() {
  const { t } = useTranslation("screenshots");
  const { screenshots } = useCollection();
  const choose = useChoose();
  const toast = useToast();

  return async (ids) => {
    const category = await choose({
      title: t("category"),
      selected: ids.length === 1 ? screenshots.infoOf(ids[0]).category : undefined,
      options: CATEGORIES.map((value) => ({
        value,
        label: t(`categories.${value}`),
        icon: CATEGORY_ICONS[value]
      }))
    });
    if (!category) return false;
    await screenshots.chooseCategory(ids, category);
    toast(t("movedTo", { category: t(`categories.${category}`) }));
    return true;
  };
}
