/** Reanimated skips all of these under the system's reduced-motion setting. */
export const PRESSED_SCALE = 0.97;
export const PRESS_SPRING = { stiffness: 700, damping: 70, mass: 1 } as const;
export const QUICK_FADE = { duration: 140 } as const;
export const SHEET_SLIDE = { duration: 240 } as const;
