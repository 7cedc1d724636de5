import { createWidgetService } from '@/platform/widget';
import type { WidgetSnapshot } from '@/schemas/widget-snapshot';

test('writeSnapshot passes the snapshot to the native module as JSON', async () => {
  const writeSnapshot = jest.fn();
  const snapshot: WidgetSnapshot = {
    isEntitled: true,
    book: null,
    weekMinutes: 186,
    weekEndsAt: 1_799_625_600_000,
    colors: {
      background: '#F7F0E5',
      text: '#33241A',
      mutedText: '#6B5644',
      accent: '#9A4A22',
      track: '#E4D7C3',
    },
  };

  await createWidgetService({ writeSnapshot }).writeSnapshot(snapshot);

  expect(JSON.parse(writeSnapshot.mock.lastCall[0])).toEqual(snapshot);
});
