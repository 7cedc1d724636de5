import { Fragment, type ReactElement } from 'react';
import { ScrollView, Text, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { mixColors } from '@/logic/color';
import type { SentenceSelection } from '@/logic/quotes/sentence-selection';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';

/** A full page scrolls inside this fraction of the window, so the Quote field stays in view. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.4;

interface SentencePickerProps {
  selection: SentenceSelection;
  onToggleSentence(index: number): void;
}

export function SentencePicker({ selection, onToggleSentence }: SentencePickerProps): ReactElement {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;

  return (
    <View style={styles.picker}>
      <AppText role="heading" variant="caption" tone="muted">
        Tap the sentences to keep
      </AppText>
      <Card style={styles.card}>
        <ScrollView
          nestedScrollEnabled
          persistentScrollbar
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight }}
          contentContainerStyle={styles.page}
        >
          {selection.paragraphs.map((sentences, paragraphIndex) => (
            <AppText key={paragraphIndex} variant="quote" tone="muted" style={styles.paragraph}>
              {sentences.map(({ index, text }) => (
                <Fragment key={index}>
                  <Text
                    // "link" is the only role of nested text that both VoiceOver and TalkBack expose.
                    role="link"
                    onPress={() => onToggleSentence(index)}
                    style={selection.selectedIndices.includes(index) && styles.selectedSentence}
                  >
                    {text}
                  </Text>{' '}
                </Fragment>
              ))}
            </AppText>
          ))}
        </ScrollView>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  picker: { gap: SPACING.sm },
  card: { padding: 0, overflow: 'hidden' },
  page: { gap: SPACING.sm, padding: SPACING.lg },
  paragraph: { fontSize: 19, lineHeight: 30 },
  selectedSentence: {
    color: theme.textColor,
    backgroundColor: mixColors(theme.surfaceColor, theme.accentColor, 0.22),
  },
}));
