import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTheme } from '@/theme/theme-context';
import { PressableArea } from './PressableArea';
import { RowContent, type RowContentProps } from './RowContent';

interface ActionRowProps extends RowContentProps {
  onPress(): void;
  isDisabled?: boolean;
  isSelected?: boolean | undefined;
}

/** A pressable row. `trailing` defaults to a chevron; null shows nothing. */
export function ActionRow({
  onPress,
  isDisabled = false,
  isSelected,
  trailing,
  ...content
}: ActionRowProps): ReactElement {
  const theme = useTheme();
  const chevron = <ChevronRight size={18} color={theme.mutedTextColor} />;
  return (
    <PressableArea aria-selected={isSelected} disabled={isDisabled} onPress={() => onPress()}>
      <RowContent {...content} trailing={trailing === undefined ? chevron : trailing} />
    </PressableArea>
  );
}
