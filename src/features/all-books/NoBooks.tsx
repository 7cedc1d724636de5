import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ShelfRow } from '@/components/bookcase/ShelfRow';
import { Button } from '@/components/Button';
import { StatusMessage } from '@/components/StatusMessage';

const ILLUSTRATION_WIDTH = 200;

export function NoBooks(): ReactElement {
  const navigation = useNavigation();
  return (
    <StatusMessage
      illustration={<ShelfRow books={[]} shelfWidth={ILLUSTRATION_WIDTH} hasOrnament />}
      title="No books yet"
      message="Every book you add is listed here, so you can find it by title or author."
    >
      <Button label="Add book" icon={Plus} onPress={() => navigation.navigate('BookForm', {})} />
      <Button
        label="Import from a file"
        variant="quiet"
        onPress={() => navigation.navigate('Import')}
      />
    </StatusMessage>
  );
}
