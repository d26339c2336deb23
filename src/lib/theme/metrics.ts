export const SCREEN_MARGIN = 16;
export const RADIUS = 12;
export const LARGE_RADIUS = 20;
export const BUTTON_HEIGHT = 50;
export const MIN_TOUCH_SIZE = 44;
export const ANIMATION_DURATION_MS = 180;
