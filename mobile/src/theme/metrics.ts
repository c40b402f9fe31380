export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { field: 14, card: 20, sheet: 32, full: 999 };

export const SCREEN_INSET = 20;
export const CONTROL_HEIGHT = 52;
export const TOUCH_TARGET = 44;

/** Text in a bar that does not scroll grows only this much, to leave room for the content. */
export const BAR_MAX_FONT_SCALE = 1.2;
export const CODE_MAX_FONT_SCALE = 1.2;
export const CHIP_MAX_FONT_SCALE = 1.5;
