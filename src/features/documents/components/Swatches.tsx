import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touch } from '../../../components/Touch';
import { BRAND_SWATCHES, parseBrandColor } from '../../company';

interface Props {
  chosen: string;
  onChoose: (hex: string) => void;
}

export function Swatches({ chosen, onChoose }: Props): ReactElement {
  const chosenHex = parseBrandColor(chosen).value;
  return (
    <View className="flex-row flex-wrap gap-y-1">
      {BRAND_SWATCHES.map(({ name, hex }) => {
        const fill = { backgroundColor: hex };
        const ring = hex === chosenHex ? 'border-ink' : 'border-transparent';
        return (
          <Touch
            key={hex}
            repeats
            aria-label={name}
            isSelected={hex === chosenHex}
            className="w-1/5 items-center"
            onPress={() => onChoose(hex)}
          >
            <View className={`rounded-full border-2 p-0.5 ${ring}`}>
              <View className="h-9 w-9 rounded-full border border-edge" style={fill} />
            </View>
          </Touch>
        );
      })}
    </View>
  );
}
