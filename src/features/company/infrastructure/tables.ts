import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { optionalText } from '../../../infrastructure/database/columns';
import type { Layout, Paper, PriceDetail } from '../domain/branding';

/** Holds one row at most. */
export const companyTable = sqliteTable('company_profile', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  licenseNumber: text('license_number').notNull(),
  phone: optionalText('phone'),
  email: optionalText('email'),
  addressLines: text('address_lines', { mode: 'json' }).$type<string[]>().notNull(),
  logoUri: text('logo_uri'),
  logoWidth: integer('logo_width').notNull(),
  logoHeight: integer('logo_height').notNull(),
  defaultTaxRate: integer('default_tax_rate').notNull(),
  validityDays: integer('validity_days').notNull(),
  nextQuoteSeq: integer('next_quote_seq').notNull().default(1),
  brandColor: text('brand_color').notNull(),
  layout: text('layout').$type<Layout>().notNull(),
  paper: text('paper').$type<Paper>().notNull(),
  hasLogoBacking: integer('has_logo_backing', { mode: 'boolean' }).notNull(),
  hasSignatureBlock: integer('has_signature_block', { mode: 'boolean' }).notNull(),
  priceDetail: text('price_detail').$type<PriceDetail>().notNull(),
  depositRate: integer('deposit_rate').notNull(),
  footerNote: optionalText('footer_note'),
  terms: optionalText('terms'),
});
