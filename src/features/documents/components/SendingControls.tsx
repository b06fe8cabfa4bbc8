import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import type { Sending } from '../hooks/useSending';

const NO_MAIL = 'Mail is not set up on this device — use Share instead.';

/** What came of the last send. Inline, because on iOS an alert would cover the mail composer. */
export function SendingNotices({ sending }: { sending: Sending }): ReactElement | null {
  if (sending.busyChannel) {
    return null;
  }
  if (sending.error) {
    return (
      <Notice message={sending.error} actions={[{ label: 'Try again', onPress: sending.retry }]} />
    );
  }
  if (sending.hasNoMail) {
    const actions = [{ label: 'Share', onPress: sending.share }];
    return <Notice kind="warning" message={NO_MAIL} actions={actions} />;
  }
  const answers = [
    { label: 'Not sent', onPress: sending.dismissQuestion },
    { label: 'Mark as sent', onPress: () => sending.confirming.run() },
  ];
  return sending.isAsking ? (
    <>
      <Notice message={sending.confirming.error} />
      <Notice kind="info" message="Did you send it?" actions={answers} />
    </>
  ) : null;
}

export function SendButtons({ sending }: { sending: Sending }): ReactElement {
  return (
    <>
      <Button
        kind="secondary"
        label="Send by E-mail"
        className="grow"
        isBusy={sending.busyChannel === 'mail'}
        onPress={sending.mail}
      />
      <Button
        kind="secondary"
        icon="share"
        label="Share"
        className="grow"
        isBusy={sending.busyChannel === 'share'}
        onPress={sending.share}
      />
    </>
  );
}
