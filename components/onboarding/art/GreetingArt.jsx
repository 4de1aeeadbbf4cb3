import colors, { paints } from "../../../constants/colors.js";
import Chest from "../../common/mascot/Chest.jsx";
import { Sparkle } from "../../common/mascot/trinkets.jsx";
import Medallion from "./Medallion.jsx";

export default function GreetingArt({ mood }) {
  return (
    <Medallion fill={colors.band}>
      <Chest mood={mood} transform="translate(-105 -110) scale(1.75)" />
      <Sparkle x={-116} y={-106} scale={1.8} />
      <Sparkle x={122} y={104} scale={1.4} fill={paints.turquoise} />
    </Medallion>
  );
}
