// Each weight is its own family: with `fontWeight`, Android falls back to Roboto.
const FONTS = {
  regular: 'NotoSans-Regular',
  semiBold: 'NotoSans-SemiBold',
  serif: 'NotoSerif-SemiBold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.serif, fontSize: 46, lineHeight: 60 },
  heading: { fontFamily: FONTS.serif, fontSize: 21, lineHeight: 28 },
  title: { fontFamily: FONTS.serif, fontSize: 19, lineHeight: 24 },
  smallTitle: { fontFamily: FONTS.serif, fontSize: 15, lineHeight: 20 },
  plantName: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 24 },
  question: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
};

/** Largest font scale in bars that never scroll, so that content keeps room. */
export const BAR_FONT_SCALE_LIMIT = 1.3;
