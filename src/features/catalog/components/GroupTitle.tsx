import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '../../../components/Section';

export function GroupTitle({ title }: { title: string }): ReactElement {
  return (
    <View className="border-b border-line px-4 pb-2 pt-4">
      <SectionTitle title={title} />
    </View>
  );
}
