import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { ProgressMeter } from '@/components/ProgressMeter';

interface ProgressButtonProps {
  label: string;
  busyLabel: string;
  /** From 0 to 1 while the action runs, and otherwise null. */
  progress: number | null;
  icon?: LucideIcon;
  isDisabled?: boolean;
  onPress(): void;
}

export function ProgressButton({
  label,
  busyLabel,
  progress,
  ...buttonProps
}: ProgressButtonProps): ReactElement {
  const isBusy = progress !== null;
  return (
    <>
      {isBusy && <ProgressMeter label={busyLabel} fraction={progress} />}
      <Button {...buttonProps} label={isBusy ? busyLabel : label} isBusy={isBusy} />
    </>
  );
}
