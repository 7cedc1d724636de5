import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Library from 'lucide-react-native/icons/library';
import List from 'lucide-react-native/icons/list';
import Quote from 'lucide-react-native/icons/quote';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { hasPlusFeatures } from '@/logic/tier-limits';
import type { ChoiceOption } from '@/state/interface-store';
import { useTier } from '@/state/library-hooks';
import { useDialogs } from '@/state/use-dialogs';
import { useRequirePlus } from '@/state/use-require-plus';

/** Returns a function that opens the top bar's menu. */
export function useMainMenu(): () => Promise<void> {
  const navigation = useNavigation();
  const { askChoice } = useDialogs();
  const requirePlus = useRequirePlus();
  const isFree = !hasPlusFeatures(useTier());

  async function openStats(): Promise<void> {
    if (await requirePlus('stats')) navigation.navigate('Stats');
  }

  const upgradeOption = {
    label: 'Upgrade',
    icon: Sparkles,
    value: () => navigation.navigate('Paywall', {}),
  };
  const options: ChoiceOption<() => void>[] = [
    { label: 'Stats', icon: ChartColumn, isLocked: isFree, value: openStats },
    { label: 'Quotes', icon: Quote, value: () => navigation.navigate('Quotes', {}) },
    { label: 'Shelves', icon: Library, value: () => navigation.navigate('Shelves') },
    { label: 'All books', icon: List, value: () => navigation.navigate('AllBooks') },
    ...(isFree ? [upgradeOption] : []),
    { label: 'Settings', icon: Settings, value: () => navigation.navigate('Settings') },
  ];

  return async () => {
    const openScreen = await askChoice({ title: 'Menu', options });
    openScreen?.();
  };
}
