import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { useContentWidth } from '@/components/use-content-width';
import { describeTimer, formatTimer } from '@/logic/sessions/duration';
import type { ReadingSession } from '@/schemas/session';
import { GUTTER } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';
import { useActiveSeconds } from './use-active-seconds';

/** The mean width of the large timer's digits and colons, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.57;

interface TimerTextProps {
  session: ReadingSession;
}

/** Sized to fit the screen's width, so it ignores the system font scale. */
export function LargeTimerText({ session }: TimerTextProps): ReactElement {
  const activeSeconds = useActiveSeconds(session);
  const text = formatTimer(activeSeconds);
  const maxFontSize = (useContentWidth() - 2 * GUTTER) / (text.length * CHARACTER_WIDTH_RATIO);
  return (
    <AppText
      role="timer"
      aria-label={describeTimer(activeSeconds)}
      variant="timer"
      allowFontScaling={false}
      style={{ fontSize: Math.min(TEXT_STYLES.timer.fontSize, maxFontSize) }}
    >
      {text}
    </AppText>
  );
}

export function SmallTimerText({ session }: TimerTextProps): ReactElement {
  return (
    <AppText variant="mono" tone="muted">
      {formatTimer(useActiveSeconds(session))}
    </AppText>
  );
}
