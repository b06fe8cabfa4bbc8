import { startTransition, useOptimistic, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props {
  label: string;
  placeholder: string;
  text: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
}

/** A letter shows at once. The results follow, and give way to the next letter. */
export function SearchField({ label, placeholder, text, onChange, onFocus }: Props): ReactElement {
  const [typed, showTyped] = useOptimistic(text);
  const type = (next: string): void =>
    startTransition(() => {
      showTyped(next);
      onChange(next);
    });
  return (
    <View className="shrink grow flex-row items-center rounded-xl border border-edge bg-card pl-3">
      <Icon name="search" size={18} />
      <Input
        aria-label={label}
        placeholder={placeholder}
        value={typed}
        onChangeText={type}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="w-24 grow rounded-xl px-2 py-0"
      />
      {text !== '' && <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />}
    </View>
  );
}
