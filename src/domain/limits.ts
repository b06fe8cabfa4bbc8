export const LIMITS = {
  roomsPerQuote: 200,
  linesPerQuote: 5000,
  catalogFeatures: 2000,
  roomNameLength: 40,
  nameLength: 200,
  longTextLength: 10_000,
  currencySymbolLength: 4,
  logoBytes: 20 * 1024 * 1024,
} as const;
