import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="overline" tone="muted" role="heading" aria-level={2}>
      {title}
    </AppText>
  );
}

/** A card of divided rows. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="rounded-2xl border border-line bg-card px-4">
      {Children.toArray(children).map((row, index) => (
        <View key={(row as ReactElement).key} className={index > 0 ? 'border-t border-line' : ''}>
          {row}
        </View>
      ))}
    </View>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <SectionTitle title={title} />
      <Card>{children}</Card>
    </View>
  );
}

/** A section whose card holds fields, which need no dividers. */
export function FieldSection(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <Section title={props.title}>
      <View className="gap-4 py-4">{props.children}</View>
    </Section>
  );
}
