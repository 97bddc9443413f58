ALTER TABLE "supplier_entries" DROP CONSTRAINT "supplier_entries_type_check";--> statement-breakpoint
ALTER TABLE "clients" ADD COLUMN "merged_names" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "merged_plates" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "supplier_entries" ADD CONSTRAINT "supplier_entries_type_check" CHECK ("supplier_entries"."type" in ('goods_receipt', 'return', 'payment', 'opening_debt'));
