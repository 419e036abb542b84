import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './src/database/*Tables.ts',
  out: './src/database/migrations',
  casing: 'snake_case',
});
