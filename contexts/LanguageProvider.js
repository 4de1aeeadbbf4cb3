import { useLayoutEffect } from "react";
import { I18nextProvider } from "react-i18next";
import i18n from "../locales/i18n.js";
import { useGallery } from "./GalleryContext.js";

export default function LanguageProvider({ children }) {
  const { language } = useGallery();
  useLayoutEffect(() => language.subscribe((code) => void i18n.changeLanguage(code)), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
