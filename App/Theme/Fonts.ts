export const fontFamilies = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
};

export const textStyles = {
  display: { fontFamily: fontFamilies.bold, fontSize: 60, lineHeight: 66 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: fontFamilies.bold, fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: fontFamilies.medium, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 24 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  secondaryStrong: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 17 },
};

export type TextVariant = keyof typeof textStyles;
