import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  // This driver writes a migration list that can be bundled. It needs nothing of Expo.
  driver: 'expo',
  schema: './src/features/*/infrastructure/tables.ts',
  out: './src/infrastructure/database/migrations',
});
