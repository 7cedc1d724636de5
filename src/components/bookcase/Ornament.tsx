import type { ReactElement } from 'react';
import { ORNAMENT_WIDTH, ROW_BASELINE, ROW_INSET } from '@/logic/layout/row-layout';
import { useTheme } from '@/theme/theme-context';
import { TrackedImage } from './TrackedImage';

const ORNAMENT_HEIGHT = 120;
/** The artwork has this much shadow under the object's base. */
const BASE_OFFSET = 2;

interface OrnamentProps {
  /** The row's width before `scale`. */
  shelfWidth: number;
  scale?: number;
}

/** The theme's ornament, positioned absolutely at the right end of a row. */
export function Ornament({ shelfWidth, scale = 1 }: OrnamentProps): ReactElement {
  const theme = useTheme();
  const frame = {
    position: 'absolute',
    left: (shelfWidth - ROW_INSET - ORNAMENT_WIDTH) * scale,
    top: (ROW_BASELINE + BASE_OFFSET - ORNAMENT_HEIGHT) * scale,
    width: ORNAMENT_WIDTH * scale,
    height: ORNAMENT_HEIGHT * scale,
  } as const;
  return <TrackedImage source={theme.ornament} style={frame} />;
}
