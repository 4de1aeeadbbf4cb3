import { useTranslation } from "react-i18next";
import { LANGUAGE_NAMES } from "../../constants/languages.js";
import { useChoose } from "../../contexts/DialogContext.js";
import { useGallery } from "../../contexts/GalleryContext.js";
import useAction from "../../contexts/useAction.js";
import useSignal from "../../contexts/useSignal.js";

const options = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

/** The language's name, and a function that offers the others. */
export default function useLanguageChoice() {
  const { t } = useTranslation("settings");
  const { language, prefs } = useGallery();
  const selected = useSignal(language);
  const choose = useChoose();

  const [chooseLanguage] = useAction(async () => {
    const chosen = await choose({ title: t("language"), options, selected });
    if (chosen) await prefs.update({ language: chosen });
  });
  return [LANGUAGE_NAMES[selected], chooseLanguage];
}
