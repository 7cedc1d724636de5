import { trigger } from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';
import { createFeedbackService } from '@/platform/feedback';
import { setPlatform } from './set-platform';

const mockPlay = jest.fn();

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-sound', () => {
  const soundConstructor = jest.fn(() => ({ play: mockPlay }));
  return Object.assign(soundConstructor, { setCategory: jest.fn(), MAIN_BUNDLE: '/Spinery.app' });
});

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['ios', 'Ambient', false],
  ['android', 'System', true],
] as const)('the audio category on %s is %s', (os, expectedCategory, expectedMixWithOthers) => {
  setPlatform(os);

  createFeedbackService();

  expect(Sound.setCategory).toHaveBeenCalledWith(expectedCategory, expectedMixWithOthers);
});

test('the click is loaded before its first use', () => {
  createFeedbackService();

  expect(Sound).toHaveBeenCalledWith('book_click.wav', '/Spinery.app');
  expect(mockPlay).not.toHaveBeenCalled();
});

test('playClick plays the loaded sound', () => {
  createFeedbackService().playClick();

  expect(mockPlay).toHaveBeenCalledTimes(1);
});

test('triggerHapticTick triggers a light impact without overriding system settings', () => {
  createFeedbackService().triggerHapticTick();

  expect(trigger).toHaveBeenCalledWith('impactLight');
});
