import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Pending } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { ButtonRow, Screen } from '../../../components/Screen';
import { formatDay } from '../../../domain/calendarDay';
import type { ScreenProps } from '../../../infrastructure/routes';
import { SendButtons, SendingNotices } from '../../documents';
import { quoteNumber, QuoteView, TextSection } from '../../quotes';
import { DeleteQuoteSheet } from '../components/DeleteQuoteSheet';
import { QuoteHistory } from '../components/QuoteHistory';
import { QuoteStanding } from '../components/QuoteStanding';
import { useSavedQuote } from '../hooks/useSavedQuote';

function SavedQuote({ id }: { id: string }): ReactElement {
  const vm = useSavedQuote(id);
  if (!vm.query.data || vm.query.isError) {
    return (
      <Screen title="Quote">
        <Pending what="the quote" query={vm.query} />
      </Screen>
    );
  }
  const { quote, events, hasUnsavedChanges } = vm.query.data;
  const { content } = quote;
  // Sending waits until the user has settled which version the customer gets.
  const unsaved = (
    <Notice
      kind="warning"
      message="Save or discard your changes before you send this quote."
      actions={[
        { label: 'Discard them', onPress: () => vm.ask('discard') },
        { label: 'Continue', onPress: vm.edit },
      ]}
    />
  );
  const sending = (
    <>
      <SendingNotices sending={vm.sending} />
      <ButtonRow>
        <Button kind="secondary" label="Preview PDF" className="grow" onPress={vm.preview} />
        <SendButtons sending={vm.sending} />
      </ButtonRow>
    </>
  );
  const footer = (
    <>
      <Notice message={vm.error} />
      {hasUnsavedChanges ? unsaved : sending}
    </>
  );
  return (
    <Screen title={quoteNumber(quote.sequence)} footer={footer}>
      <QuoteView
        customer={content}
        rooms={content.rooms}
        pricing={content}
        symbol={vm.symbol}
        caption={`${formatDay(quote.date)} · valid until ${formatDay(quote.validUntil)}`}
        top={<QuoteStanding quote={quote} vm={vm} />}
        bottom={
          <>
            <TextSection title="Scope of work" text={content.scope} />
            <TextSection title="Terms" text={content.terms} />
            <QuoteHistory quote={quote} events={events} />
          </>
        }
      />
      {vm.question === 'delete' && (
        <DeleteQuoteSheet quote={quote} onDeleted={vm.onDeleted} onClose={vm.closeQuestion} />
      )}
      {vm.question === 'edit' && (
        <ConfirmSheet
          isHarmless
          title="Edit this quote?"
          message="Editing a decided quote returns it to Pending."
          confirmLabel="Reopen and edit"
          action={vm.editing}
          onClose={vm.closeQuestion}
        />
      )}
      {vm.question === 'discard' && (
        <ConfirmSheet
          title="Discard the unsaved changes?"
          message="The quote stays as it was last saved."
          confirmLabel="Discard"
          action={vm.discarding}
          onClose={vm.closeQuestion}
        />
      )}
    </Screen>
  );
}

/** Quote Detail. The same route can be given another quote, which then starts afresh. */
export function SavedQuoteScreen({ route }: ScreenProps<'SavedQuote'>): ReactElement {
  return <SavedQuote key={route.params.quoteId} id={route.params.quoteId} />;
}
