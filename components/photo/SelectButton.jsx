import { useTranslation } from "react-i18next";
import Button from "../common/Button.jsx";

/** Begins or ends selecting without a long press. It is a text button, unless given a `Face`. */
export default function SelectButton({ selection, Face, ...rest }) {
  const { t } = useTranslation("library");
  const { icon, ...button } = selection.isActive
    ? { icon: "close", label: t("common:cancel"), onPress: selection.finish }
    : { icon: "check-circle-outline", label: t("selection.start"), onPress: selection.start };

  return Face ? (
    <Face icon={icon} {...button} {...rest} />
  ) : (
    <Button kind="text" {...button} {...rest} />
  );
}
