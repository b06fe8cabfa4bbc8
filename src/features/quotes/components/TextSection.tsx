import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';

export function TextSection({ title, text }: { title: string; text: string }): ReactElement | null {
  return text.trim() === '' ? null : (
    <Section title={title}>
      <AppText variant="small" className="py-3">
        {text}
      </AppText>
    </Section>
  );
}
