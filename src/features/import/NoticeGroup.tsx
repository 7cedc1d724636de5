import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Copy from 'lucide-react-native/icons/copy';
import Repeat from 'lucide-react-native/icons/repeat';
import Ruler from 'lucide-react-native/icons/ruler';
import Scissors from 'lucide-react-native/icons/scissors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ActionRow } from '@/components/ActionRow';
import { RowGroup } from '@/components/RowGroup';
import type { ImportNotice, NoticeKind } from '@/logic/import/import-notices';

const NOTICE_ICONS: Record<NoticeKind, LucideIcon> = {
  existing: Copy,
  repeated: Repeat,
  skipped: TriangleAlert,
  'missing-pages': CircleQuestionMark,
  'excess-pages': Ruler,
  'invalid-date': CalendarX,
  truncated: Scissors,
};

interface NoticeGroupProps {
  notices: readonly ImportNotice[];
  onOpen(notice: ImportNotice): void;
}

export function NoticeGroup({ notices, onOpen }: NoticeGroupProps): ReactElement | null {
  if (notices.length === 0) return null;
  return (
    <RowGroup>
      {notices.map((notice) => (
        <ActionRow
          key={notice.kind}
          icon={NOTICE_ICONS[notice.kind]}
          label={notice.label}
          description={notice.description}
          onPress={() => onOpen(notice)}
        />
      ))}
    </RowGroup>
  );
}
