export * from './domain/branding';
export * from './domain/letterhead';
