export * from './domain/quote';
export * from './domain/totals';
export { lineTitle } from '../../domain/item';
