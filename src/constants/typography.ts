/** Each name is both the file name, which Android uses, and the PostScript name, which iOS uses. */
export const FontFamily = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  semibold: 'NotoSans-SemiBold',
  bold: 'NotoSans-Bold',
} as const;

export const TextVariants = {
  title: { fontFamily: FontFamily.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
  heading: { fontFamily: FontFamily.bold, fontSize: 21, lineHeight: 28, letterSpacing: -0.2 },
  header: { fontFamily: FontFamily.semibold, fontSize: 17, lineHeight: 24 },
  cardTitle: { fontFamily: FontFamily.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FontFamily.regular, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: FontFamily.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FontFamily.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FontFamily.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TextVariants;

/** How far text follows the system's text size. Text that scrolls doubles; fixed areas leave it room. */
export const MaxTextScale = {
  content: 2,
  /** Buttons, dialogs, and type that is large already. */
  control: 1.5,
  header: 1.4,
  /** Labels in columns, and notices that do not scroll. */
  compact: 1.3,
  /** Text inside a shape of fixed size. */
  fixed: 1.2,
} as const;
