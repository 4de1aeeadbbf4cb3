export const fonts = { regular: "Inter-Regular", strong: "Inter-SemiBold", hand: "Caveat-Bold" };

export default {
  title: { fontFamily: fonts.strong, fontSize: 24, lineHeight: 31, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.strong, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  hand: { fontFamily: fonts.hand, fontSize: 22, lineHeight: 28 },
  handTitle: { fontFamily: fonts.hand, fontSize: 32, lineHeight: 42 }
};
