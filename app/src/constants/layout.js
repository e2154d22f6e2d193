export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADII = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, pill: 999 };
export const GUTTER = 20;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 300;

export const TAB_BAR = { height: 64, margin: 16, radius: 25 };
export const ADD_BUTTON_SIZE = 56;

export const SHADOWS = {
    card: '0 2px 8px rgba(15, 35, 65, 0.06)',
    floating: '0 6px 16px rgba(15, 35, 65, 0.2)',
};
