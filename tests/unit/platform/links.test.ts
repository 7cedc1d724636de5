import { Linking } from 'react-native';
import { links } from '@/platform/links';
import { setPlatform } from './set-platform';

test.each(['spinery://book/42', null])('getInitialUrl resolves %s', async (url) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);

  await expect(links.getInitialUrl()).resolves.toBe(url);
});

test('subscribe reports the URL of a link event', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'spinery://upgrade' });

  expect(listener).toHaveBeenCalledWith('spinery://upgrade');
});

test('unsubscribing removes the Linking subscription', () => {
  const unsubscribe = links.subscribe(jest.fn());
  const subscription = jest.mocked(Linking.addEventListener).mock.results.at(-1)?.value;

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
] as const)('openSubscriptionSettings on %s opens %s', async (os, expectedUrl) => {
  setPlatform(os);

  await links.openSubscriptionSettings();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
