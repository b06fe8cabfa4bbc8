import type { MailText } from '../domain/mailText';

export interface PdfPrinter {
  /** Gives a temporary file that is not empty. The paper is in points. */
  print(
    html: string,
    paper: { width: number; height: number },
  ): Promise<{ path: string; pageCount: number }>;
  removeTemporaryFiles(): Promise<void>;
}

/** "unconfirmed": the phone cannot tell a send from a cancel, so the user must say. */
export type SendOutcome = 'shared' | 'cancelled' | 'no mail' | 'unconfirmed';

export interface Attachment {
  /** In the cache folder, the only one that Android lets other apps read. */
  path: string;
  mimeType: string;
}

export interface Sharing {
  share(file: Attachment, subject: string): Promise<SendOutcome>;
  mail(file: Attachment, text: MailText): Promise<SendOutcome>;
}
