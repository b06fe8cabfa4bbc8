import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Nothing is lost by confirming. */
  isHarmless?: boolean;
  action: { run: () => void; isBusy?: boolean; error?: string };
  onClose: () => void;
}

export function Confirmation({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isHarmless,
  action,
  onClose,
}: ConfirmationProps): ReactElement {
  return (
    <>
      <AppText>{message}</AppText>
      <View className="gap-2">
        <Notice message={action.error} />
        <Button
          kind={isHarmless ? 'primary' : 'destructive'}
          label={confirmLabel}
          isBusy={action.isBusy}
          onPress={action.run}
        />
        <Button kind="secondary" label={cancelLabel} onPress={onClose} />
      </View>
    </>
  );
}

export function ConfirmSheet({
  title,
  ...confirmation
}: ConfirmationProps & { title: string }): ReactElement {
  return (
    <Sheet title={title} onClose={confirmation.onClose}>
      <Confirmation {...confirmation} />
    </Sheet>
  );
}
