export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

export const TAB_BAR_HEIGHT = 66;
