import * as z from 'zod/mini';
import { timestampSchema } from './fields';

export const THEME_IDS = [
  'light-walnut',
  'gallery-white',
  'cottage-green',
  'dark-walnut',
  'dark-academia',
  'y2k-pink',
  'candy-shop',
  'midnight',
  'seaside',
  'terracotta',
] as const;

export type ThemeId = (typeof THEME_IDS)[number];

export const DEFAULT_THEME_ID: ThemeId = 'light-walnut';

export const settingsSchema = z.object({
  themeId: z.enum(THEME_IDS),
  soundOn: z.boolean(),
  hapticsOn: z.boolean(),
  entitlementCache: z.boolean(),
  entitlementCheckedAt: z.nullable(timestampSchema),
});

export type Settings = z.infer<typeof settingsSchema>;
