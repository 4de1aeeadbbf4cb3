import { useTranslation } from "react-i18next";
import Button from "../common/Button.jsx";
import BandButton from "./BandButton.jsx";

/** Begins or ends selecting without a long press: in a title bar, or with `onBand` in the band. */
export default function SelectButton({ selection, onBand, ...rest }) {
  const { t } = useTranslation("library");
  const { isActive } = selection;
  const label = t(isActive ? "common:cancel" : "selection.start");
  const onPress = isActive ? selection.finish : selection.start;

  return onBand ? (
    <BandButton label={label} onPress={onPress} {...rest} />
  ) : (
    <Button kind="text" label={label} onPress={onPress} {...rest} />
  );
}
