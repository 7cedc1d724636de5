import { Easing } from 'react-native-reanimated';

export const SHEET_OPEN_TIMING = { duration: 260, easing: Easing.bezier(0.2, 0.8, 0.2, 1) };
export const SHEET_CLOSE_TIMING = { duration: 220, easing: Easing.in(Easing.quad) };
export const CONTROL_TIMING = { duration: 180 };
export const THEME_FADE_TIMING = { duration: 250 };

export const SPINE_SLIDE_TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };
export const SPINE_LIFT_TIMING = { duration: 140, easing: Easing.out(Easing.quad) };
export const SPINE_DROP_TIMING = { duration: 140, easing: Easing.in(Easing.quad) };
export const BOUNCE_RISE_TIMING = { duration: 80, easing: Easing.out(Easing.quad) };
export const BOUNCE_FALL_TIMING = { duration: 90, easing: Easing.in(Easing.quad) };

/** The hold that lifts a book or a shelf card. */
export const LONG_PRESS_MS = 300;
