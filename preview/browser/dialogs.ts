import { forgetLastTap } from '../../src/components/doubleTap';
import { dayOf, noonOf } from '../../src/domain/calendarDay';
import type { Photo, ShareRequest } from '../standIns/device';

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Stands where the phone would show a window of its own. Tells whether it was confirmed. */
function ask(title: string, content: HTMLElement[], confirmLabel: string): Promise<boolean> {
  const buttons = ['Cancel', confirmLabel].map(label =>
    element('button', { textContent: label, value: label }),
  );
  const form = element('form', { method: 'dialog' });
  form.append(element('h2', { textContent: title }), ...content, ...buttons);
  const dialog = element('dialog', { ariaLabel: title, className: 'stand-in' });
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      forgetLastTap();
      resolve(dialog.returnValue === confirmLabel);
    };
  });
}

export async function askToShare(request: ShareRequest): Promise<'shared' | 'cancelled'> {
  const { via, recipient, subject, fileName, bytes, type } = request;
  const lines = [
    recipient && `To: ${recipient}`,
    via === 'mail' && `Subject: ${subject}`,
    `File: ${fileName}`,
  ];
  const content = lines.flatMap(line => (line ? element('p', { textContent: line }) : []));
  if (!(await ask(via === 'mail' ? 'Mail composer' : 'Share sheet', content, 'Send'))) {
    return 'cancelled';
  }
  const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type }));
  element('a', { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), 10_000);
  return 'shared';
}

export async function askForDay(start: Date): Promise<Date | null> {
  const input = element('input', { type: 'date', value: dayOf(start), ariaLabel: 'Day' });
  return (await ask('Date picker', [input], 'OK')) && input.value ? noonOf(input.value) : null;
}

export function askForPhoto(): Promise<Photo | 'cancelled'> {
  const input = element('input', { type: 'file', accept: 'image/*' });
  return new Promise(resolve => {
    input.oncancel = () => resolve('cancelled');
    input.onchange = async () => {
      const [file] = input.files ?? [];
      forgetLastTap();
      resolve({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) });
    };
    input.click();
  });
}
