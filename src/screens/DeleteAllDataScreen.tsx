import type { ReactElement } from 'react';
import { DeleteAllDataSheet } from '@/features/settings/DeleteAllDataSheet';
import { useIsLogLoaded } from '@/state/library-hooks';

export function DeleteAllDataScreen(): ReactElement | null {
  return useIsLogLoaded() ? <DeleteAllDataSheet /> : null;
}
