import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ActionRow } from '@/components/ActionRow';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';

export function LibrarySection(): ReactElement {
  const navigation = useNavigation();
  return (
    <Section caption="Your library">
      <RowGroup>
        <ActionRow
          icon={FileDown}
          label="Import books"
          description="From a Goodreads or StoryGraph file"
          onPress={() => navigation.navigate('Import')}
        />
        <ActionRow
          icon={ShieldCheck}
          label="Privacy"
          description="Everything stays on this phone"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ActionRow
          icon={Trash}
          label="Delete all data"
          isDestructive
          onPress={() => navigation.navigate('DeleteAllData')}
        />
      </RowGroup>
    </Section>
  );
}
