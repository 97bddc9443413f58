CREATE TABLE "supplier_item_matches" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"supplier_id" uuid NOT NULL,
	"sku_key" text NOT NULL,
	"name_key" text NOT NULL,
	"item_id" uuid NOT NULL,
	CONSTRAINT "supplier_item_matches_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "supplier_item_matches_line_unique" UNIQUE("org_id","supplier_id","sku_key","name_key")
);
--> statement-breakpoint
ALTER TABLE "supplier_item_matches" ADD CONSTRAINT "supplier_item_matches_org_id_supplier_id_suppliers_org_id_id_fk" FOREIGN KEY ("org_id","supplier_id") REFERENCES "public"."suppliers"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_item_matches" ADD CONSTRAINT "supplier_item_matches_org_id_item_id_items_org_id_id_fk" FOREIGN KEY ("org_id","item_id") REFERENCES "public"."items"("org_id","id") ON DELETE no action ON UPDATE no action;
