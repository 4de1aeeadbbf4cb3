import colors from "../../constants/colors.js";

export default {
  headerShown: false,
  contentStyle: { backgroundColor: colors.page },
  // On iOS 26 a right swipe anywhere would go back, and so fight the viewer and the deck.
  fullScreenGestureEnabled: false
};
