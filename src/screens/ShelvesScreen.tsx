import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ShelfList } from '@/features/shelves/ShelfList';
import { ShelfListFooter } from '@/features/shelves/ShelfListFooter';
import { useAddShelf } from '@/state/use-add-shelf';

export function ShelvesScreen(): ReactElement {
  const addShelf = useAddShelf();
  return (
    <ScreenFrame
      title="Shelves"
      isScrollable={false}
      trailing={<IconButton icon={Plus} label="Add shelf" variant="accent" onPress={addShelf} />}
    >
      <ShelfList footer={<ShelfListFooter onAdd={addShelf} />} />
    </ScreenFrame>
  );
}
