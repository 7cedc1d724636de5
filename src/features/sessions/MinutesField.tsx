import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '@/components/TextField';
import { formatMinutes, parseMinutes } from '@/logic/sessions/duration';

/** A field for a duration in minutes. From one hour on, its label also shows the hours. */
export function MinutesField(
  fieldProps: Omit<ComponentProps<typeof TextField>, 'label'> & { value: string },
): ReactElement {
  const minutes = parseMinutes(fieldProps.value) ?? 0;
  return (
    <TextField
      label="Minutes"
      labelNote={minutes >= 60 ? formatMinutes(minutes) : undefined}
      inputMode="numeric"
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
