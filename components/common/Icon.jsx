import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons";
import colors from "../../constants/colors.js";
import { size as sizes } from "../../constants/layout.js";

/** Hidden from screen readers: whatever holds it carries the label. */
export default function Icon({ name, size = sizes.icon, color = "text", style }) {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
}
