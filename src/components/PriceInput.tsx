import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Input, INPUT_KINDS, type InputProps } from './Input';
import { useDisplay } from './theme/display';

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
export const PriceInput = memo(({ symbol, state, ...props }: Props) => {
  const width = { width: (102 + 9 * symbol.length) * useDisplay().fontScale };
  return (
    <View
      className={`shrink flex-row items-center rounded-xl border pl-2.5 ${LOOKS[state]}`}
      style={width}
    >
      <AppText variant="small" tone="muted" aria-hidden>
        {symbol}
      </AppText>
      <Input className="w-11 grow rounded-xl px-1 py-0" {...INPUT_KINDS.number} {...props} />
    </View>
  );
});
