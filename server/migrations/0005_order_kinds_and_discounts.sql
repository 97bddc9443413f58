ALTER TABLE "work_orders" ALTER COLUMN "client_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "work_orders" ALTER COLUMN "vehicle_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "sale_entries" ALTER COLUMN "client_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "recommendations" ALTER COLUMN "vehicle_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "discount_amount" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "kind" text DEFAULT 'repair' NOT NULL;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "service_discount_pct" numeric(5, 2) DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "goods_discount_pct" numeric(5, 2) DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "damage_marks" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "previous_mileage" integer;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "original_order_id" uuid;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "is_mechanic_fault" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "advisor_id" uuid;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "accepted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "handover_snapshot" jsonb;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_org_id_advisor_id_employees_org_id_id_fk" FOREIGN KEY ("org_id","advisor_id") REFERENCES "public"."employees"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_org_id_original_order_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","original_order_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "work_orders_org_id_original_order_id_index" ON "work_orders" USING btree ("org_id","original_order_id") WHERE original_order_id is not null;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_discount_amount_check" CHECK ("order_lines"."discount_amount" >= 0);--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_kind_check" CHECK ("work_orders"."kind" in ('repair', 'counter_sale', 'warranty', 'imported'));--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_client_id_check" CHECK (client_id is not null or kind = 'counter_sale');--> statement-breakpoint
-- The new fields change the app's cache schema, which starts a full sync, so no row is stamped.
ALTER TABLE work_orders DISABLE TRIGGER stamp_row;--> statement-breakpoint
-- An estimate was accepted at its order.opened audit entry. Any other order was accepted at creation.
UPDATE work_orders SET accepted_at = created_at, advisor_id = created_by
WHERE status <> 'draft' AND NOT EXISTS (
  SELECT FROM audit_entries entry
  WHERE entry.org_id = work_orders.org_id AND entry.order_id = work_orders.id
    AND entry.action = 'order.created' AND entry.details ->> 'status' = 'draft'
);--> statement-breakpoint
UPDATE work_orders SET accepted_at = entry.at, advisor_id = coalesce(entry.employee_id, created_by)
FROM audit_entries entry
WHERE entry.org_id = work_orders.org_id AND entry.order_id = work_orders.id
  AND entry.action = 'order.opened';--> statement-breakpoint
UPDATE work_orders SET previous_mileage = (
  SELECT earlier.mileage FROM work_orders earlier
  WHERE earlier.org_id = work_orders.org_id AND earlier.vehicle_id = work_orders.vehicle_id
    AND earlier.number < work_orders.number AND earlier.mileage IS NOT NULL
  ORDER BY earlier.number DESC LIMIT 1
)
WHERE closed_at IS NULL AND mileage IS NOT NULL;--> statement-breakpoint
-- The values of an earlier handover were not stored, so the current ones are frozen.
UPDATE work_orders SET handover_snapshot = jsonb_build_object(
  'organisation', (
    SELECT jsonb_build_object(
      'name', name, 'legal_name', legal_name, 'tax_id', tax_id,
      'registration_number', registration_number, 'address', address, 'phone', phone,
      'time_zone', time_zone, 'vat_rate', vat_rate, 'warranty_text', warranty_text
    )
    FROM organisations WHERE organisations.id = work_orders.org_id
  ),
  'client', (
    SELECT jsonb_build_object('name', name)
    FROM clients WHERE clients.org_id = work_orders.org_id AND clients.id = work_orders.client_id
  ),
  'vehicle', (
    SELECT jsonb_build_object(
      'plate', plate, 'plate_format', plate_format, 'make', make, 'model', model, 'year', year, 'vin', vin
    )
    FROM vehicles WHERE vehicles.org_id = work_orders.org_id AND vehicles.id = work_orders.vehicle_id
  ),
  'handed_over_by', coalesce((
    SELECT entry.employee_id FROM audit_entries entry
    WHERE entry.org_id = work_orders.org_id AND entry.order_id = work_orders.id
      AND entry.action = 'order.handed_over'
    LIMIT 1
  ), created_by)
)
WHERE status = 'closed';--> statement-breakpoint
ALTER TABLE work_orders ENABLE TRIGGER stamp_row;
