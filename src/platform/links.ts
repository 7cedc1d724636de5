import { Linking, Platform } from 'react-native';
import type { LinkService } from '@/services/system';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

export const links: LinkService = {
  async getInitialUrl() {
    return (await Linking.getInitialURL()) ?? null;
  },

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  async openSubscriptionSettings() {
    await Linking.openURL(
      Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_STORE_SUBSCRIPTIONS_URL,
    );
  },
};
