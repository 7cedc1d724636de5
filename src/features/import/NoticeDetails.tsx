import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { RowContent } from '@/components/RowContent';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useBottomPadding } from '@/components/use-bottom-padding';
import { formatInteger } from '@/logic/format';
import type { ImportNotice, NoticeItem } from '@/logic/import/import-notices';
import { SPACING } from '@/theme/metrics';
import { RowList } from './RowList';

function renderNoticeItem({ rowNumber, title, detail }: NoticeItem): ReactElement {
  return (
    <View accessible>
      <RowContent
        label={title}
        description={detail === '' ? undefined : detail}
        trailing={
          <AppText variant="mono" tone="muted">{`Row ${formatInteger(rowNumber)}`}</AppText>
        }
      />
    </View>
  );
}

export function NoticeDetails({ notice }: { notice: ImportNotice }): ReactElement {
  const paddingBottom = useBottomPadding();
  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="title">
        {notice.label}
      </AppText>
      <AppText tone="muted">{`${notice.description}.`}</AppText>
    </View>
  );
  return (
    <ScreenFrame title="Import books" isScrollable={false}>
      <RowList
        rows={notice.items}
        renderRow={renderNoticeItem}
        header={header}
        paddingBottom={paddingBottom}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
