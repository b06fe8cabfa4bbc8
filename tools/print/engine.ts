export const ENGINES = ['chromium', 'webkit'] as const;
export type Engine = (typeof ENGINES)[number];

/** In points. */
export interface SheetSize {
  width: number;
  height: number;
}

/** A running print engine. It takes one document at a time. */
export interface EngineSession {
  print(html: string, size: SheetSize): Promise<Buffer>;
  close(): Promise<void>;
}
