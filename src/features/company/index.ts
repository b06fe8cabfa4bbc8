export * from './domain/branding';
export * from './domain/letterhead';
export * from './domain/brandColor';
