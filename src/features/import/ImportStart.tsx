import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { RowContent } from '@/components/RowContent';
import { RowGroup } from '@/components/RowGroup';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Section } from '@/components/Section';
import { ILLUSTRATION_BOOKS } from '@/logic/spine/illustration-books';
import { SPACING } from '@/theme/metrics';
import { ProgressButton } from './ProgressButton';
import { ShelfBanner } from './ShelfBanner';

interface ImportStartProps {
  progress: number | null;
  onChooseFile(): void;
}

export function ImportStart({ progress, onChooseFile }: ImportStartProps): ReactElement {
  return (
    <ScreenFrame
      title="Import books"
      footer={
        <ProgressButton
          label="Choose a file"
          busyLabel="Reading your file…"
          icon={FolderOpen}
          progress={progress}
          onPress={onChooseFile}
        />
      }
    >
      <ShelfBanner books={ILLUSTRATION_BOOKS} />
      <View style={styles.introduction}>
        <AppText role="heading" variant="headline">
          Bring your library
        </AppText>
        <AppText tone="muted">
          You’ll see what’s in the file before anything is added. It never leaves this device.
        </AppText>
      </View>
      <Section caption="Where to get the file">
        <RowGroup>
          <RowContent
            icon={BookOpen}
            label="Goodreads"
            description="On the desktop site, open My Books, then Import and export, then Export Library."
          />
          <RowContent
            icon={ChartColumn}
            label="StoryGraph"
            description="Open Manage Account, then Export StoryGraph Library."
          />
          <RowContent
            icon={Sheet}
            label="Your own spreadsheet"
            description="Save it as CSV or TSV with a Title column. Author, Pages, Status, Date read and Date added are optional."
          />
        </RowGroup>
      </Section>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, paddingTop: SPACING.xs },
});
