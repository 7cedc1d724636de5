import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { hasPlusFeatures } from '@/logic/tier-limits';
import type { Book } from '@/schemas/book';
import { useTier } from '@/state/library-hooks';
import { useRequirePlus } from '@/state/use-require-plus';

export function CaptureQuoteButton({ book }: { book: Book }): ReactElement {
  const navigation = useNavigation();
  const requirePlus = useRequirePlus();
  const icon = hasPlusFeatures(useTier()) ? ScanText : Lock;

  async function openCapture(): Promise<void> {
    if (await requirePlus('quotes')) navigation.navigate('QuoteCapture', { bookId: book.id });
  }

  return <Button label="Capture quote" icon={icon} variant="secondary" onPress={openCapture} />;
}
