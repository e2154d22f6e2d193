export const FONT_FAMILIES = {
    regular: 'Poppins_400Regular',
    medium: 'Poppins_500Medium',
    semiBold: 'Poppins_600SemiBold',
    bold: 'Poppins_700Bold',
};

export const TEXT_VARIANTS = {
    display: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 42 },
    counter: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 32 },
    title: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 20, lineHeight: 28 },
    subtitle: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, lineHeight: 26 },
    heading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 24 },
    body: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 21 },
    bodyMedium: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 21 },
    bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 21 },
    caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 18 },
    captionMedium: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 18 },
};

/** Font scale limit for text inside fixed-size containers, such as avatars, badges and the tab bar. */
export const COMPACT_FONT_SCALE_LIMIT = 1.2;
