export * from './domain/quote';
export * from './domain/totals';
