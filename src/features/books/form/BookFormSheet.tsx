import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '@/components/Button';
import { FieldLabel } from '@/components/FieldLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useSheet } from '@/components/sheet/use-sheet';
import { getDraftSpine } from '@/logic/book-form';
import type { Book } from '@/schemas/book';
import { useDialogs } from '@/state/use-dialogs';
import { useShowToast } from '@/state/use-show-toast';
import { SPACING } from '@/theme/metrics';
import { BookTextFields } from './BookTextFields';
import { ColorPicker } from './ColorPicker';
import { SpinePreview } from './SpinePreview';
import { ThicknessSlider } from './ThicknessSlider';
import { useBookForm } from './use-book-form';

const HEIGHT_OPTIONS = [
  { value: 'short', label: 'Short' },
  { value: 'medium', label: 'Medium' },
  { value: 'tall', label: 'Tall' },
] as const;

interface BookFormSheetProps {
  /** The book to edit; undefined adds one. */
  book: Book | undefined;
  /** The shelf that a new book starts on. */
  shelfId: string | undefined;
}

export function BookFormSheet({ book, shelfId }: BookFormSheetProps): ReactElement {
  const form = useBookForm(book, shelfId);
  const { draft, errors, changeDraft } = form;
  const { askToDiscardChanges } = useDialogs();
  const showToast = useShowToast();
  const sheet = useSheet(() => !form.isChanged || askToDiscardChanges());
  const titleRef = useRef<TextInput>(null);

  async function saveAndClose(): Promise<void> {
    if ((await form.saveDraft()) !== null) await sheet.close();
  }

  async function saveAndContinue(): Promise<void> {
    // The second tap of a double tap finds the next, still empty draft.
    if (form.isChanged) {
      const details = await form.saveDraft();
      if (details === null) return;
      form.startNextDraft();
      showToast({ message: `Added ${details.title}` });
    }
    titleRef.current?.focus();
  }

  const footer = (
    <View style={styles.footer}>
      {book === undefined && (
        <Button
          label="Save and add another"
          variant="secondary"
          onPress={saveAndContinue}
          style={styles.secondaryButton}
        />
      )}
      <Button label="Save" onPress={saveAndClose} style={styles.primaryButton} />
    </View>
  );

  return (
    <BottomSheet
      controller={sheet}
      title={book === undefined ? 'Add book' : 'Edit book'}
      footer={footer}
    >
      <View style={styles.top}>
        <SpinePreview book={getDraftSpine(draft)} />
        <BookTextFields form={form} titleRef={titleRef} />
      </View>
      <ColorPicker
        spineColor={draft.spineColor}
        hexText={draft.hexText}
        error={errors.hex}
        submitCount={form.submitCount}
        onChangeHexText={(hexText) => changeDraft({ hexText })}
      />
      <View style={styles.height}>
        <FieldLabel label="Height" />
        <SegmentedControl
          label="Height"
          options={HEIGHT_OPTIONS}
          value={draft.height}
          onChange={(height) => changeDraft({ height })}
        />
      </View>
      <ThicknessSlider
        thickness={draft.thickness}
        isDerived={draft.isThicknessDerived}
        onChange={(thickness) => changeDraft({ thickness })}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', gap: SPACING.md },
  height: { gap: SPACING.xs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: -SPACING.sm },
  secondaryButton: { flexGrow: 1, maxWidth: '100%' },
  primaryButton: { flexGrow: 6 },
});
