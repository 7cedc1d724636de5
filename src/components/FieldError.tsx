import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { useAnnouncement } from './use-announcement';

interface FieldErrorProps {
  message: string | undefined;
  isCentered?: boolean;
}

/** Shows `message`, if there is one, and announces it to screen readers. */
export function FieldError({ message, isCentered = false }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);

  if (message === undefined) return null;
  return (
    <AppText role="alert" variant="small" tone="danger" isCentered={isCentered}>
      {message}
    </AppText>
  );
}
