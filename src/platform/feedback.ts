import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';
import type { FeedbackService } from '@/services/system';

const CLICK_FILE_NAME = 'book_click.wav';

/** Selects the category that mixes with other audio and is muted in silent mode. */
function setAudioCategory(): void {
  if (Platform.OS === 'ios') {
    // Ambient already mixes. `true` adds a Bluetooth option that this category rejects.
    Sound.setCategory('Ambient', false);
  } else {
    // @ts-expect-error The library's types list only the iOS categories.
    Sound.setCategory('System', true);
  }
}

export function createFeedbackService(): FeedbackService {
  setAudioCategory();
  // Loaded in advance because the library drops `play` calls until loading completes.
  const clickSound = new Sound(CLICK_FILE_NAME, Sound.MAIN_BUNDLE);

  return {
    playClick() {
      clickSound.play();
    },

    triggerHapticTick() {
      trigger('impactLight');
    },
  };
}
