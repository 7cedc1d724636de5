import { useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { MinutesField } from '@/features/sessions/MinutesField';
import { formatInteger } from '@/logic/format';
import { formatLocalDate } from '@/logic/local-date';
import { SPACING } from '@/theme/metrics';
import type { SessionForm } from './use-session-form';

/** Multiplied by the font scale, so that large text stacks the two page fields. */
const MIN_PAGE_FIELD_WIDTH = 120;

interface SessionFieldsProps {
  form: SessionForm;
  pageCount: number;
  onOpenCalendar(): void;
}

export function SessionFields({
  form: { draft, errors, changeDraft },
  pageCount,
  onOpenCalendar,
}: SessionFieldsProps): ReactElement {
  const startPageRef = useRef<TextInput>(null);
  const endPageRef = useRef<TextInput>(null);
  const pageFieldStyle = [
    styles.page,
    { flexBasis: MIN_PAGE_FIELD_WIDTH * useWindowDimensions().fontScale },
  ];

  return (
    <>
      <SelectField
        label="Date"
        value={formatLocalDate(draft.localDate, 'EEE d MMM yyyy')}
        onPress={onOpenCalendar}
      />
      <MinutesField
        value={draft.minutesText}
        error={errors.minutes}
        onChangeText={(minutesText) => changeDraft({ minutesText })}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => startPageRef.current?.focus()}
      />
      <View style={styles.pages}>
        <TextField
          ref={startPageRef}
          label="From page"
          value={draft.startPageText}
          error={errors.startPage}
          onChangeText={(startPageText) => changeDraft({ startPageText })}
          inputMode="numeric"
          selectTextOnFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => endPageRef.current?.focus()}
          containerStyle={pageFieldStyle}
        />
        <TextField
          ref={endPageRef}
          label="To page"
          labelNote={`of ${formatInteger(pageCount)}`}
          value={draft.endPageText}
          error={errors.endPage}
          onChangeText={(endPageText) => changeDraft({ endPageText })}
          inputMode="numeric"
          selectTextOnFocus
          enterKeyHint="done"
          containerStyle={pageFieldStyle}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  page: { flexGrow: 1, flexShrink: 1 },
});
