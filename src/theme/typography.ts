// Android ignores fontWeight for fonts loaded at run time, so each weight is a family.
// The names are PostScript names, the only ones that SVG text resolves on iOS.
export const FONT_FAMILIES = {
  semiBold: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
};

const { semiBold, bold, extraBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: extraBold, fontSize: 60, lineHeight: 72 },
  hero: { fontFamily: extraBold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 35 },
  heading: { fontFamily: extraBold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: extraBold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: extraBold, fontSize: 16, lineHeight: 22 },
  speech: { fontFamily: bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  smallStrong: { fontFamily: extraBold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: extraBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof TEXT_STYLES;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 40;

/** Text follows the system size up to 200%. Text that is already large grows less. */
export function getMaxFontScale(fontSize: number): number {
  return Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize));
}
