import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChip } from '@/components/ChoiceChip';
import type { TextScript } from '@/services/camera';
import { useServices } from '@/state/app-context';
import { GUTTER, SPACING } from '@/theme/metrics';

const SCRIPT_LABELS: Record<TextScript, string> = {
  latin: 'Latin',
  chinese: 'Chinese',
  japanese: 'Japanese',
  korean: 'Korean',
  devanagari: 'Devanagari',
  cyrillic: 'Cyrillic',
};

export interface ScriptChoice {
  script: TextScript;
  onChangeScript(script: TextScript): void;
}

/** Offers the recogniser's scripts, when it has more than one. */
export function ScriptChips({ script, onChangeScript }: ScriptChoice): ReactElement | null {
  const { textRecognizer } = useServices();
  const scrollViewRef = useRef<ScrollView>(null);
  const [supportedScripts, setSupportedScripts] = useState<TextScript[]>([]);

  useEffect(() => {
    textRecognizer.getSupportedScripts().then(setSupportedScripts, console.warn);
  }, [textRecognizer]);

  if (supportedScripts.length < 2) return null;
  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      accessibilityLabel="Script of the page"
      horizontal
      // The row can end exactly between two chips, which hides that it scrolls.
      persistentScrollbar
      indicatorStyle="white"
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {supportedScripts.map((option) => (
        <ChoiceChip
          key={option}
          label={SCRIPT_LABELS[option]}
          isSelected={option === script}
          onPress={() => onChangeScript(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginTop: SPACING.md },
  chips: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.sm,
  },
});
