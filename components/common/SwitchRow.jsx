import { Switch } from "react-native";
import colors from "../../constants/colors.js";
import { space } from "../../constants/layout.js";
import Row from "./Row.jsx";

export default function SwitchRow({ label, value, onValueChange, disabled, ...rest }) {
  const toggle = (
    <Switch
      accessibilityLabel={label}
      value={value}
      onValueChange={onValueChange}
      disabled={disabled}
      hitSlop={space.m}
      trackColor={{ false: colors.outline, true: colors.accent }}
      ios_backgroundColor={colors.outline}
      thumbColor={colors.card}
      activeThumbColor={colors.card}
    />
  );
  return <Row label={label} end={toggle} {...rest} />;
}
