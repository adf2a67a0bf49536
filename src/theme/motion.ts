/** Reanimated skips animations by itself when the system asks for reduced motion. */
export const FADE_DURATION_MS = 180;
