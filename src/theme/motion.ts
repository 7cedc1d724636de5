import { Easing } from 'react-native-reanimated';

export const SHEET_OPEN_TIMING = { duration: 260, easing: Easing.bezier(0.2, 0.8, 0.2, 1) };
export const SHEET_CLOSE_TIMING = { duration: 220, easing: Easing.in(Easing.quad) };
export const CONTROL_TIMING = { duration: 180 };
export const THEME_FADE_TIMING = { duration: 250 };
