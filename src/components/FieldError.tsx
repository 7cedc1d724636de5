import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

interface FieldErrorProps {
  message: string | undefined;
  isCentered?: boolean;
}

/** Shows `message`, if there is one, and announces it to screen readers. */
export function FieldError({ message, isCentered = false }: FieldErrorProps): ReactElement | null {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === undefined) return null;
  return (
    <AppText role="alert" variant="small" tone="danger" isCentered={isCentered}>
      {message}
    </AppText>
  );
}
