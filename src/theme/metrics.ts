/** All sizes are in points. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const radii = { badge: 8, pill: 10, card: 14, dialog: 20, capsule: 999 };
export const opacities = { pressed: 0.7, disabled: 0.4 };

export const SCREEN_GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 600;
