CREATE TABLE `draft_lines` (
	`draft_id` text NOT NULL,
	`room_id` text NOT NULL,
	`line_key` text NOT NULL,
	`position` integer NOT NULL,
	`feature_id` text,
	`name` text NOT NULL,
	`qualifier` text,
	`note` text,
	`unit` text NOT NULL,
	`typed_quantity` text,
	`typed_price` text,
	PRIMARY KEY(`draft_id`, `room_id`, `line_key`),
	FOREIGN KEY (`draft_id`) REFERENCES `drafts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `draft_rooms` (
	`id` text PRIMARY KEY NOT NULL,
	`draft_id` text NOT NULL,
	`name` text NOT NULL,
	`room_type` text NOT NULL,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`draft_id`) REFERENCES `drafts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `draft_rooms_by_draft` ON `draft_rooms` (`draft_id`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`sequence` integer,
	`fields` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `catalog_features` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`qualifier` text,
	`covers` text,
	`category` text NOT NULL,
	`unit` text NOT NULL,
	`default_price` integer NOT NULL,
	`room_types` text NOT NULL,
	`hidden` integer NOT NULL,
	`is_custom` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preset_lines` (
	`preset_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	`feature_id` text,
	`name` text NOT NULL,
	`qualifier` text,
	`note` text,
	`unit` text NOT NULL,
	`quantity` real NOT NULL,
	`unit_price` integer NOT NULL,
	`follows_catalog` integer NOT NULL,
	FOREIGN KEY (`preset_id`) REFERENCES `presets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `preset_lines_by_preset` ON `preset_lines` (`preset_id`,`sort_order`);--> statement-breakpoint
CREATE TABLE `presets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`room_type` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `company_profile` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`license_number` text NOT NULL,
	`phone` text,
	`email` text,
	`address_lines` text NOT NULL,
	`logo_uri` text,
	`logo_width` integer NOT NULL,
	`logo_height` integer NOT NULL,
	`default_tax_rate` integer NOT NULL,
	`validity_days` integer NOT NULL,
	`next_quote_seq` integer DEFAULT 1 NOT NULL,
	`brand_color` text NOT NULL,
	`layout` text NOT NULL,
	`paper` text NOT NULL,
	`has_logo_backing` integer NOT NULL,
	`has_signature_block` integer NOT NULL,
	`price_detail` text NOT NULL,
	`deposit_rate` integer NOT NULL,
	`footer_note` text,
	`terms` text
);
--> statement-breakpoint
CREATE TABLE `status_events` (
	`id` integer PRIMARY KEY NOT NULL,
	`quote_id` text NOT NULL,
	`from_status` text NOT NULL,
	`to_status` text NOT NULL,
	`at` integer NOT NULL,
	FOREIGN KEY (`quote_id`) REFERENCES `quotes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `status_events_by_quote` ON `status_events` (`quote_id`);--> statement-breakpoint
CREATE TABLE `line_items` (
	`id` integer PRIMARY KEY NOT NULL,
	`room_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	`feature_id` text,
	`name` text NOT NULL,
	`qualifier` text,
	`note` text,
	`unit` text NOT NULL,
	`quantity` real NOT NULL,
	`unit_price` integer NOT NULL,
	`line_total` integer NOT NULL,
	FOREIGN KEY (`room_id`) REFERENCES `quote_rooms`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `line_items_by_room` ON `line_items` (`room_id`,`sort_order`);--> statement-breakpoint
CREATE TABLE `quotes` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`number` text NOT NULL,
	`status` text NOT NULL,
	`search_name` text,
	`customer_name` text NOT NULL,
	`date` text NOT NULL,
	`valid_until` text NOT NULL,
	`subtotal` integer NOT NULL,
	`discount` integer NOT NULL,
	`tax_amount` integer NOT NULL,
	`total` integer NOT NULL,
	`sent_currency_symbol` text,
	`sent_logo_uri` text,
	`decided_at` integer,
	`job_address` text,
	`customer_phone` text,
	`customer_email` text,
	`discount_type` text NOT NULL,
	`discount_value` integer NOT NULL,
	`tax_rate` integer NOT NULL,
	`deposit_rate` integer NOT NULL,
	`price_detail` text NOT NULL,
	`revision` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`sent_at` integer,
	`pdf_uri` text,
	`pdf_slack` integer NOT NULL,
	`pdf_key` text,
	`sent_letterhead` text,
	`notes` text,
	`scope` text,
	`terms` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `quotes_id_unique` ON `quotes` (`id`);--> statement-breakpoint
CREATE INDEX `quotes_by_status` ON `quotes` (`status`);--> statement-breakpoint
CREATE INDEX `quotes_by_sent_logo` ON `quotes` (`sent_logo_uri`);--> statement-breakpoint
CREATE TABLE `quote_rooms` (
	`id` text PRIMARY KEY NOT NULL,
	`quote_id` text NOT NULL,
	`room_name` text NOT NULL,
	`room_type` text NOT NULL,
	`room_order` integer NOT NULL,
	FOREIGN KEY (`quote_id`) REFERENCES `quotes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `quote_rooms_by_quote` ON `quote_rooms` (`quote_id`,`room_order`);--> statement-breakpoint
CREATE TABLE `unfinished_wipe` (
	`started_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `deleted_quotes` (
	`id` text PRIMARY KEY NOT NULL
);
