import { act, renderHook } from '@testing-library/react-native';
import { useGrowingRange } from '@/features/shelf/use-growing-range';

const INITIAL_RANGE = { top: 0, bottom: 1000 };

function advanceTimers(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());

test('a target that moves by one row is followed without a delay', () => {
  const { result, rerender } = renderHook(useGrowingRange, { initialProps: INITIAL_RANGE });

  rerender({ top: 196, bottom: 1196 });
  advanceTimers(0);

  expect(result.current).toEqual({ top: 196, bottom: 1196 });
});

test('a target that keeps moving by several rows is not followed', () => {
  const { result, rerender } = renderHook(useGrowingRange, { initialProps: INITIAL_RANGE });

  for (const top of [400, 800, 1200]) {
    rerender({ top, bottom: top + 1000 });
    advanceTimers(50);
  }

  expect(result.current).toEqual({ top: 0, bottom: 1000 });
});

test('a distant target is reached after it comes to rest', () => {
  const { result, rerender } = renderHook(useGrowingRange, { initialProps: INITIAL_RANGE });

  rerender({ top: 5000, bottom: 6000 });
  for (const durationMs of [60, 0, 0, 0]) advanceTimers(durationMs);

  expect(result.current).toEqual({ top: 5000, bottom: 6000 });
});
