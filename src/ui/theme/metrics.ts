export const radii = { clip: 10, control: 14, card: 20, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.35;
export const TRANSITION_MS = 200;
