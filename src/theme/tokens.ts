export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 16, panel: 20, card: 24, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 54, icon: 20, maxContentWidth: 620 } as const;

export const MAX_FONT_SCALE = 1.5;

export const typography = {
    title: { fontFamily: 'Fredoka-Bold', fontSize: 34, lineHeight: 41 },
    heading: { fontFamily: 'Fredoka-Bold', fontSize: 24, lineHeight: 30 },
    subheading: { fontFamily: 'Fredoka-Bold', fontSize: 20, lineHeight: 26 },
    button: { fontFamily: 'Inter-Bold', fontSize: 17, lineHeight: 22 },
    body: { fontFamily: 'Inter-Regular', fontSize: 16, lineHeight: 23 },
    bodyStrong: { fontFamily: 'Inter-SemiBold', fontSize: 16, lineHeight: 22 },
    small: { fontFamily: 'Inter-Regular', fontSize: 14, lineHeight: 20 },
    smallStrong: { fontFamily: 'Inter-SemiBold', fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18 },
    captionStrong: { fontFamily: 'Inter-SemiBold', fontSize: 13, lineHeight: 18 },
    label: { fontFamily: 'Inter-Bold', fontSize: 12, lineHeight: 16, letterSpacing: 1, textTransform: 'uppercase' },
} as const;

export type TextVariant = keyof typeof typography;
