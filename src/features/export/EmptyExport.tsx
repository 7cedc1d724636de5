import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ShelfRow } from '@/components/bookcase/ShelfRow';
import { Button } from '@/components/Button';
import { StatusMessage } from '@/components/StatusMessage';
import { GUTTER } from '@/theme/metrics';

const ILLUSTRATION_SIZE = { shelfWidth: 300, scale: 0.7 };

export function EmptyExport({ onAdd }: { onAdd(): void }): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <StatusMessage
        illustration={<ShelfRow books={[]} {...ILLUSTRATION_SIZE} hasOrnament />}
        title="No books to show yet"
        message="Add a book and your shelf becomes an image to save or share."
      >
        <Button label="Add book" icon={Plus} onPress={onAdd} />
      </StatusMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
});
