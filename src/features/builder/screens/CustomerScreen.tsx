import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FormField } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Scroller } from '../../../components/Scrollers';
import { FieldSection } from '../../../components/Section';
import { countOf } from '../../../domain/text';
import { useAppNavigation, type ScreenProps } from '../../../infrastructure/routes';
import { useService } from '../../../infrastructure/services';
import type { DraftSession } from '../application/DraftSession';
import { DRAFTS } from '../application/OpenDrafts';
import { UnstoredNotice } from '../components/UnstoredNotice';
import { useCustomerForm } from '../hooks/useCustomerForm';
import { useDraftSession } from '../hooks/useDraft';

function CustomerForm({ session, isTab }: { session: DraftSession; isTab: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { bind, ...vm } = useCustomerForm(session, () =>
    isTab ? navigation.navigate('Rooms', { draftId: session.draft.id }) : navigation.goBack(),
  );
  const startOver = isTab && vm.isStarted && (
    <Button kind="link" label="Start over" onPress={() => vm.setIsAskingToClear(true)} />
  );
  const footer = (
    <>
      <UnstoredNotice session={session} />
      <Button label={isTab ? 'Next' : 'Done'} onPress={vm.next} />
    </>
  );
  const unfinished = `This unfinished quote has ${countOf(vm.roomCount, 'room')}.`;
  return (
    <Screen
      title={isTab ? 'New Quote' : 'Customer'}
      isTop={isTab}
      headerAction={startOver}
      footer={footer}
    >
      <Scroller>
        {isTab && vm.roomCount > 0 && <Notice kind="info" message={unfinished} />}
        <FieldSection title="Who it is for">
          <FormField
            label="Customer name"
            kind="name"
            placeholder="Required"
            {...bind('customerName')}
          />
          <FormField label="Phone" kind="phone" {...bind('customerPhone')} />
          <FormField label="E-mail" kind="email" {...bind('customerEmail')} />
          <FormField label="Job address" kind="address" {...bind('jobAddress')} />
          <FormField
            label="Notes"
            kind="paragraph"
            hint="Private. Notes never print and are never sent."
            {...bind('notes')}
          />
        </FieldSection>
      </Scroller>
      {vm.isAskingToClear && (
        <ConfirmSheet
          title="Start over?"
          message="This clears the unfinished quote’s customer and rooms."
          confirmLabel="Clear it"
          action={vm.clearing}
          onClose={() => vm.setIsAskingToClear(false)}
        />
      )}
    </Screen>
  );
}

export function NewQuoteScreen(): ReactElement {
  const session = useStore(useService(DRAFTS).store, sessions => sessions.fresh);
  return <CustomerForm key={session.draft.id} session={session} isTab />;
}

export function CustomerScreen({ route }: ScreenProps<'Customer'>): ReactElement {
  return <CustomerForm session={useDraftSession(route.params.draftId)} isTab={false} />;
}
