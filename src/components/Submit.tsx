import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from '../infrastructure/hooks/useAction';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  label: string;
  action: Pick<Action, 'isBusy' | 'error'>;
  onPress: () => void;
}

/** A form's main button, under the reason that its last try failed. */
export function Submit({ label, action, onPress }: Props): ReactElement {
  return (
    <View className="gap-2">
      <Notice message={action.error} />
      <Button label={label} isBusy={action.isBusy} onPress={onPress} />
    </View>
  );
}
