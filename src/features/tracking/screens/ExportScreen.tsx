import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Choices, toggled } from '../../../components/Chip';
import { FieldError } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Scroller } from '../../../components/Scrollers';
import { FieldSection, Section } from '../../../components/Section';
import { Submit } from '../../../components/Submit';
import { EXPORTED_STATUSES } from '../application/CsvExport';
import { DayField } from '../components/DayField';
import { useExport } from '../hooks/useExport';

export function ExportScreen(): ReactElement {
  const { filter, change, ...vm } = useExport();
  const footer = (
    <>
      <Notice kind="info" message={vm.done} />
      <Submit label="Export" action={vm.exporting} onPress={vm.run} />
    </>
  );
  return (
    <Screen title="Export CSV" footer={footer}>
      <Scroller>
        <AppText tone="muted">
          One row for each quote that was decided, for your bookkeeping.
        </AppText>
        <Section title="Quote date">
          <DayField label="From" day={filter.from} onChange={from => change({ from })} />
          <DayField label="To" day={filter.to} onChange={to => change({ to })} />
        </Section>
        <FieldError message={vm.problem} />
        <FieldSection title="Statuses">
          <Choices
            options={EXPORTED_STATUSES}
            chosen={filter.statuses}
            onChoose={status => change({ statuses: toggled(filter.statuses, status) })}
          />
        </FieldSection>
      </Scroller>
    </Screen>
  );
}
