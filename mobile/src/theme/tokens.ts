import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  smallIcon: 18,
  icon: 22,
  largeIcon: 32,
  iconCircle: 72,
  border: 1,
  focusBorder: 2,
  maxContentWidth: 560,
} as const;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

export const fonts = {
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
} as const;

export const typography = {
  sign: { fontFamily: fonts.bold, fontSize: 60, lineHeight: 68 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  figure: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  value: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  strongHint: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  hint: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
