import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { messageFor } from '../domain/Refusal';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { useColors } from './theme/colors';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-2xl bg-tint">
        <Icon name={icon} color="link" size={30} />
      </View>
      <AppText variant="heading" className="max-w-full text-center">
        {title}
      </AppText>
      <AppText variant="small" tone="muted" className="mb-3 max-w-full text-center">
        {hint}
      </AppText>
      {children}
    </View>
  );
}

interface PendingProps {
  /** Names what is being read: "the quote". */
  what: string;
  query: { error: Error | null; isFetching: boolean; refetch: () => unknown };
}

/** Stands in for data that is still being read, or could not be. */
export function Pending({ what, query }: PendingProps): ReactElement {
  const colors = useColors();
  if (!query.error || query.isFetching) {
    return <ActivityIndicator className="grow p-10" color={colors.muted} aria-label="Loading" />;
  }
  const hint = messageFor(query.error, 'Nothing was lost. Check that the phone has free space.');
  return (
    <EmptyState icon="warning" title={`Could not open ${what}`} hint={hint}>
      <Button label="Try again" onPress={() => query.refetch()} />
    </EmptyState>
  );
}
