import { useWindowDimensions } from "react-native";

const LEAST_WIDTH = 200;

/** Whether text is so large for the screen that a decoration beside it would break long words. */
export default function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_WIDTH;
}
