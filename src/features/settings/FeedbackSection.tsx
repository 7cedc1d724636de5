import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useLibraryStore, useServices } from '@/state/app-context';
import { useTable } from '@/state/library-hooks';
import { saveFeedbackSetting, type FeedbackSetting } from '@/state/settings-actions';
import { useRunAction } from '@/state/use-run-action';

/** The sound and haptics switches. Turning one on plays its effect once. */
export function FeedbackSection(): ReactElement {
  const { feedback } = useServices();
  const store = useLibraryStore();
  const runAction = useRunAction();
  const { soundOn, hapticsOn } = useTable('settings');

  async function changeSetting(setting: FeedbackSetting, isOn: boolean): Promise<void> {
    const isSaved = await runAction(() => saveFeedbackSetting(store, setting, isOn));
    if (!isSaved || !isOn) return;
    if (setting === 'soundOn') feedback.playClick();
    else feedback.triggerHapticTick();
  }

  return (
    <Section caption="Feel">
      <RowGroup>
        <SwitchRow
          icon={Volume2}
          label="Sound"
          description="A soft click when you lift a book"
          isOn={soundOn}
          onChange={(isOn) => changeSetting('soundOn', isOn)}
        />
        <SwitchRow
          icon={Vibrate}
          label="Haptics"
          isOn={hapticsOn}
          onChange={(isOn) => changeSetting('hapticsOn', isOn)}
        />
      </RowGroup>
    </Section>
  );
}
