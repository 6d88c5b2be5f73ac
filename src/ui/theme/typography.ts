export const TYPOGRAPHY = {
  display: { fontFamily: 'Inter_700Bold', fontSize: 40, lineHeight: 48 },
  screenTitle: { fontFamily: 'Inter_700Bold', fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  sheetTitle: { fontFamily: 'Inter_600SemiBold', fontSize: 20, lineHeight: 27 },
  heading: { fontFamily: 'Inter_600SemiBold', fontSize: 18, lineHeight: 24 },
  title: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: 'Inter_500Medium', fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: 'Inter_500Medium', fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: 'Inter_500Medium', fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
