import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ThemeGrid } from '@/features/themes/ThemeGrid';

export function ThemesScreen(): ReactElement {
  return (
    <ScreenFrame title="Themes">
      <ThemeGrid />
    </ScreenFrame>
  );
}
