import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Library from 'lucide-react-native/icons/library';
import Palette from 'lucide-react-native/icons/palette';
import ScanText from 'lucide-react-native/icons/scan-text';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { useTheme } from '@/theme/theme-context';

const BENEFITS = [
  { icon: Library, label: 'Unlimited books and shelves' },
  { icon: Palette, label: 'All ten themes' },
  { icon: Timer, label: 'Reading sessions and quiet stats' },
  { icon: ScanText, label: 'Quote capture' },
  { icon: LayoutGrid, label: 'Home-screen widget' },
];

export function BenefitList(): ReactElement {
  const { accentColor } = useTheme();
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({ icon: Icon, label }) => (
        <View key={label} role="listitem" style={styles.item}>
          <Icon size={19} color={accentColor} />
          <AppText style={styles.label}>{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { flex: 1 },
});
