import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};
const THEME_IDS = { light: 'light-walnut', dark: 'dark-academia' };

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  projects: Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
    Object.entries(THEME_IDS).map(([schemeName, themeId]) => ({
      name: `${sizeName}-${schemeName}`,
      metadata: { themeId },
      use: { viewport },
    })),
  ),
});
