ALTER TABLE "clients" ADD COLUMN "kind" text DEFAULT 'person' NOT NULL;--> statement-breakpoint
ALTER TABLE "clients" ADD COLUMN "extra_phones" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "clients" ADD COLUMN "tax_id" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "clients" ADD COLUMN "kpp" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "clients" ADD COLUMN "payment_term_days" integer;--> statement-breakpoint
ALTER TABLE "clients" ADD COLUMN "service_discount_pct" numeric(5, 2) DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "clients" ADD COLUMN "goods_discount_pct" numeric(5, 2) DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "clients" ADD COLUMN "merged_ids" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "merged_ids" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
CREATE INDEX "clients_extra_phones_index" ON "clients" USING gin ("extra_phones") WHERE extra_phones <> '[]';--> statement-breakpoint
CREATE INDEX "clients_merged_ids_index" ON "clients" USING gin ("merged_ids") WHERE merged_ids <> '[]';--> statement-breakpoint
CREATE INDEX "vehicles_merged_ids_index" ON "vehicles" USING gin ("merged_ids") WHERE merged_ids <> '[]';--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_kind_check" CHECK ("clients"."kind" in ('person', 'company'));