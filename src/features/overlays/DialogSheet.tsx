import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionRow } from '@/components/ActionRow';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useSheet } from '@/components/sheet/use-sheet';
import { useInterfaceStore } from '@/state/app-context';
import type { ChoiceOption } from '@/state/interface-store';
import { useTheme } from '@/theme/theme-context';

function OptionMark({ option }: { option: ChoiceOption<unknown> }): ReactElement | null {
  const theme = useTheme();
  if (option.isSelected) return <Check size={20} color={theme.accentColor} />;
  if (option.isLocked)
    return (
      <View role="img" aria-label="Spinery Plus">
        <Lock size={16} color={theme.mutedTextColor} />
      </View>
    );
  return null;
}

/** Shows the pending `DialogRequest`, and resolves it when the route has been removed. */
export function DialogSheet(): ReactElement {
  const interfaceStore = useInterfaceStore();
  const [request] = useState(interfaceStore.getState().dialog);
  const answerRef = useRef<unknown>(null);
  const isDismissible = !(
    request?.content.kind === 'confirmation' && request.content.requiresAnswer
  );
  const sheet = useSheet(() => isDismissible);

  useEffect(
    () => () => {
      interfaceStore.setState({ dialog: null });
      request?.resolve(answerRef.current);
    },
    [interfaceStore, request],
  );

  function submitAnswer(answer: unknown): void {
    answerRef.current ??= answer;
    void sheet.close();
  }

  if (request === null) throw new Error('route "Dialog" was opened without a DialogRequest');
  const { content } = request;

  const footer = content.kind === 'confirmation' && (
    <>
      <Button
        label={content.confirmLabel}
        variant={content.isDestructive ? 'danger' : 'primary'}
        onPress={() => submitAnswer(true)}
      />
      <Button
        label={content.cancelLabel ?? 'Cancel'}
        variant="secondary"
        onPress={() => submitAnswer(false)}
      />
    </>
  );

  return (
    <BottomSheet
      controller={sheet}
      title={content.title}
      hasCloseButton={isDismissible}
      footer={footer}
    >
      {content.message !== undefined && <AppText tone="muted">{content.message}</AppText>}
      {content.kind === 'choice' && (
        <RowGroup>
          {content.options.map((option, index) => (
            <ActionRow
              key={index}
              label={option.label}
              description={option.description}
              icon={option.icon}
              isDestructive={option.isDestructive}
              isSelected={option.isSelected}
              trailing={<OptionMark option={option} />}
              onPress={() => submitAnswer(option.value)}
            />
          ))}
        </RowGroup>
      )}
    </BottomSheet>
  );
}
