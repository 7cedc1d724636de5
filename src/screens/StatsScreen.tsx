import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/ScreenFrame';
import { LockedStats } from '@/features/stats/LockedStats';
import { StatsOverview } from '@/features/stats/StatsOverview';
import { hasPlusFeatures } from '@/logic/tier-limits';
import { useTier } from '@/state/library-hooks';

export function StatsScreen(): ReactElement {
  const isPlus = hasPlusFeatures(useTier());
  return <ScreenFrame title="Stats">{isPlus ? <StatsOverview /> : <LockedStats />}</ScreenFrame>;
}
