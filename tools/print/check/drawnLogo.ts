import sharp from 'sharp';
import type { DocumentSource } from '../../../src/features/documents/domain/composeDocument';

interface LogoShape {
  width: number;
  height: number;
  /** Stored as a JPEG with a tag that turns it a quarter, like a phone's photo. */
  isTurned?: boolean;
}

export const LOGO_SHAPES: LogoShape[] = [
  { width: 600, height: 600 },
  { width: 600, height: 60 },
  { width: 70, height: 600 },
  { width: 24, height: 24 },
  { width: 600, height: 200, isTurned: true },
  { width: 400, height: 600, isTurned: true },
];

export async function withDrawnLogo(
  source: DocumentSource,
  { width, height, isTurned }: LogoShape,
): Promise<DocumentSource> {
  const drawing = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
        viewBox="0 0 100 100" preserveAspectRatio="none">
        <circle cx="50" cy="50" r="49" fill="#1E3A5F"/>
        <path d="M56 15 30 56h18l-5 29 27-42H52z" fill="#FACC15"/></svg>`,
    ),
  );
  const image = isTurned ? drawing.jpeg().withMetadata({ orientation: 6 }) : drawing.png();
  const base64 = (await image.toBuffer()).toString('base64');
  return {
    ...source,
    letterhead: { ...source.letterhead, logo: { uri: 'logo', width, height } },
    logoDataUri: `data:image/${isTurned ? 'jpeg' : 'png'};base64,${base64}`,
  };
}
