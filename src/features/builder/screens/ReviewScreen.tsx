import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Choices } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { useIsKeyboardOpen } from '../../../components/keyboard';
import { Notice } from '../../../components/Notice';
import { ButtonRow, Screen } from '../../../components/Screen';
import { FieldSection } from '../../../components/Section';
import type { ScreenProps } from '../../../infrastructure/routes';
import { PRICE_DETAIL_LABELS, PRICE_DETAILS } from '../../company';
import { SendButtons, SendingNotices } from '../../documents';
import { DISCOUNT_TYPES, QuoteView } from '../../quotes';
import { UnstoredNotice } from '../components/UnstoredNotice';
import { useReview } from '../hooks/useReview';

const DISCOUNT_LABELS = { none: 'None', amount: 'Amount', percent: 'Percent' };

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { fields, bind, set, saving, sending, ...vm } = useReview(route.params.draftId);
  const footer = !useIsKeyboardOpen() && (
    <>
      <UnstoredNotice session={vm.session} />
      <Notice message={saving.error} />
      <SendingNotices sending={sending} />
      <ButtonRow>
        <Button
          kind="secondary"
          label="Preview PDF"
          className="grow"
          onPress={() => saving.run('preview')}
        />
        <SendButtons sending={sending} />
      </ButtonRow>
      <Button label="Save as Pending" isBusy={saving.isBusy} onPress={() => saving.run('show')} />
    </>
  );
  const pricing = (
    <FieldSection title="Discount and tax">
      <Choices
        label="Discount"
        options={DISCOUNT_TYPES}
        labels={DISCOUNT_LABELS}
        chosen={fields.discountType}
        onChoose={vm.setDiscountType}
      />
      {fields.discountType !== 'none' && (
        <Field
          label={fields.discountType === 'percent' ? 'Discount %' : 'Discount amount'}
          kind="number"
          placeholder="0"
          {...bind('discountValue')}
        />
      )}
      <Field label="Tax rate %" kind="number" placeholder="0" {...bind('taxRate')} />
    </FieldSection>
  );
  const printed = (
    <FieldSection title="On the PDF">
      <Choices
        label="Price detail"
        options={PRICE_DETAILS}
        labels={PRICE_DETAIL_LABELS}
        chosen={fields.priceDetail}
        onChoose={priceDetail => set({ priceDetail })}
      />
      <Field label="Scope of work" kind="paragraph" placeholder="Optional" {...bind('scope')} />
      <Field label="Deposit %" kind="number" placeholder="None" {...bind('depositRate')} />
      <Field label="Terms" kind="paragraph" placeholder="Optional" {...bind('terms')} />
    </FieldSection>
  );
  return (
    <Screen title="Quote Review" footer={footer}>
      <QuoteView
        customer={fields}
        rooms={vm.rooms}
        pricing={vm.pricing}
        symbol={vm.symbol}
        caption={vm.caption}
        top={
          <Notice message={vm.problem} actions={[{ label: 'Fix it', onPress: vm.fixProblem }]} />
        }
        customerAction={<IconButton icon="edit" label="Edit customer" onPress={vm.editCustomer} />}
        aboveTotals={pricing}
        bottom={printed}
      />
    </Screen>
  );
}
