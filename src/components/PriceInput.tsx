import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Input, INPUT_KINDS, type InputProps } from './Input';

const LOOKS = {
  plain: 'border-edge bg-card',
  changed: 'border-warning bg-card',
  invalid: 'border-danger bg-card',
};

interface Props extends InputProps {
  symbol: string;
  state: keyof typeof LOOKS;
}

/** A price that is edited in place, inside a row. */
export function PriceInput({ symbol, state, className = '', ...props }: Props): ReactElement {
  return (
    <View className={`flex-row items-center rounded-xl border pl-2.5 ${LOOKS[state]} ${className}`}>
      <AppText variant="small" tone="muted" aria-hidden>
        {symbol}
      </AppText>
      <Input className="w-11 grow rounded-xl px-1 py-0" {...INPUT_KINDS.number} {...props} />
    </View>
  );
}
