import type { Clock } from '@/services/system';

export const clock: Clock = {
  getNow: () => Date.now(),
};
