import type { ReactElement } from 'react';
import { Pending } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { ButtonRow, Screen } from '../../../components/Screen';
import type { ScreenProps } from '../../../infrastructure/routes';
import { DocumentView } from '../components/DocumentView';
import { SendButtons, SendingNotices } from '../components/SendingControls';
import { usePdfPreview } from '../hooks/usePdfPreview';

export function PdfPreviewScreen({ route }: ScreenProps<'PdfPreview'>): ReactElement {
  const vm = usePdfPreview(route.params.quoteId);
  const source = vm.source.data;
  const footer = (
    <>
      <Notice kind="info" message={vm.isPrinting ? 'Creating the PDF…' : undefined} />
      <Notice message={vm.printError} actions={[{ label: 'Try again', onPress: vm.retry }]} />
      <SendingNotices sending={vm.sending} />
      <ButtonRow>
        <SendButtons sending={vm.sending} />
      </ButtonRow>
    </>
  );
  return (
    <Screen title={source ? `Preview of ${source.number}` : 'Preview'} footer={footer}>
      {source ? (
        <DocumentView source={source} slack={vm.slack} />
      ) : (
        <Pending what="the preview" query={vm.source} />
      )}
    </Screen>
  );
}
