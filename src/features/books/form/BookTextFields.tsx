import { useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { FieldError } from '@/components/FieldError';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { useFocusInvalidField } from '@/components/use-focus-invalid-field';
import { findRecord } from '@/logic/records';
import { useTable } from '@/state/library-hooks';
import { useShelfPicker } from '@/state/use-shelf-picker';
import { SPACING } from '@/theme/metrics';
import type { BookForm } from './use-book-form';

interface BookTextFieldsProps {
  form: BookForm;
  titleRef: RefObject<TextInput | null>;
}

export function BookTextFields({
  form: { draft, errors, submitCount, changeDraft },
  titleRef,
}: BookTextFieldsProps): ReactElement {
  const authorRef = useRef<TextInput>(null);
  const pageCountRef = useRef<TextInput>(null);
  const shelves = useTable('shelves');
  const pickShelf = useShelfPicker();
  useFocusInvalidField(submitCount, [
    [titleRef, errors.title],
    [authorRef, errors.author],
    [pageCountRef, errors.pageCount],
  ]);

  async function changeShelf(): Promise<void> {
    const shelf = await pickShelf({ title: 'Choose a shelf', selectedShelfId: draft.shelfId });
    if (shelf !== null) changeDraft({ shelfId: shelf.id });
  }

  return (
    <View style={styles.fields}>
      <TextField
        ref={titleRef}
        label="Title"
        value={draft.title}
        error={errors.title}
        onChangeText={(title) => changeDraft({ title })}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => authorRef.current?.focus()}
      />
      <TextField
        ref={authorRef}
        label="Author"
        placeholder="Optional"
        value={draft.author}
        error={errors.author}
        onChangeText={(author) => changeDraft({ author })}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => pageCountRef.current?.focus()}
      />
      <View style={styles.row}>
        <TextField
          ref={pageCountRef}
          label="Pages"
          value={draft.pageCountText}
          hasError={errors.pageCount !== undefined}
          onChangeText={(pageCountText) => changeDraft({ pageCountText })}
          inputMode="numeric"
          enterKeyHint="done"
          containerStyle={styles.pageCount}
        />
        <SelectField
          label="Shelf"
          value={findRecord(shelves, draft.shelfId)?.name ?? ''}
          onPress={changeShelf}
          containerStyle={styles.shelf}
        />
      </View>
      <FieldError message={errors.pageCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flex: 1, gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  pageCount: { flex: 3 },
  shelf: { flex: 5 },
});
