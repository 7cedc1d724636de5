import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ShelfRow } from '@/components/bookcase/ShelfRow';
import { Button } from '@/components/Button';
import { StatusMessage } from '@/components/StatusMessage';

interface EmptyLibraryProps {
  width: number;
  onAdd(): void;
  onImport(): void;
}

export function EmptyLibrary({ width, onAdd, onImport }: EmptyLibraryProps): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <StatusMessage
        illustration={<ShelfRow books={[]} shelfWidth={width} hasOrnament />}
        title="Add your first book"
        message="Give it a spine, then hold and drag to put it wherever you like."
      >
        <Button label="Add book" icon={Plus} onPress={onAdd} />
        <Button label="Import from a file" variant="quiet" onPress={onImport} />
      </StatusMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: '86%' },
});
