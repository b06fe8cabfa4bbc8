import { Refusal } from './Refusal';

/** Typed text after reading: its value, or the message to show beside the field. */
export type Parsed<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

export type Parser<T> = (text: string) => Parsed<T>;

export type ParsedFields<Parsers> = {
  [Name in keyof Parsers]: Parsers[Name] extends Parser<infer T> ? T : never;
};

export function valueOrRefuse<T>(parsed: Parsed<T>, where?: string): T {
  if (parsed.error !== undefined) {
    throw new Refusal(where ? `${where}: ${parsed.error}` : parsed.error);
  }
  return parsed.value;
}

export function blankAs<T>(blank: T, parse: Parser<T>): Parser<T> {
  return text => (text.trim() === '' ? { value: blank } : parse(text));
}

/** Reads a form with the parsers that also give its inline messages. */
export function parseFields<Parsers extends Record<string, Parser<unknown>>>(
  parsers: Parsers,
  texts: Record<keyof Parsers, string>,
): ParsedFields<Parsers> {
  const entries = Object.entries(parsers).map(([name, parse]) => [
    name,
    valueOrRefuse(parse(texts[name])),
  ]);
  return Object.fromEntries(entries);
}
