CREATE TABLE "due_services" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"performed_date" date NOT NULL,
	"due_date" date NOT NULL,
	"is_reminded" boolean DEFAULT false NOT NULL,
	CONSTRAINT "due_services_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "tyre_sets" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"field_edits" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"number" integer NOT NULL,
	"order_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"vehicle_id" uuid,
	"status" text DEFAULT 'stored' NOT NULL,
	"season" text NOT NULL,
	"size" text NOT NULL,
	"brand" text DEFAULT '' NOT NULL,
	"tyre_count" integer NOT NULL,
	"has_rims" boolean DEFAULT false NOT NULL,
	"tread_depths" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"photos" text[] DEFAULT '{}' NOT NULL,
	"location" text DEFAULT '' NOT NULL,
	"end_date" date NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"accepted_by" uuid NOT NULL,
	"accepted_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "tyre_sets_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "tyre_sets_org_id_number_unique" UNIQUE("org_id","number"),
	CONSTRAINT "tyre_sets_status_check" CHECK ("tyre_sets"."status" in ('stored', 'released', 'cancelled'))
);
--> statement-breakpoint
ALTER TABLE "services" ADD COLUMN "interval_months" integer;--> statement-breakpoint
ALTER TABLE "services" ADD COLUMN "interval_km" integer;--> statement-breakpoint
ALTER TABLE "winback_campaigns" ADD COLUMN "template" text DEFAULT 'winback' NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "is_tyre_storage_enabled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "recommendations" ADD COLUMN "is_urgent" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "due_services" ADD CONSTRAINT "due_services_org_id_vehicle_id_vehicles_org_id_id_fk" FOREIGN KEY ("org_id","vehicle_id") REFERENCES "public"."vehicles"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "due_services" ADD CONSTRAINT "due_services_org_id_service_id_services_org_id_id_fk" FOREIGN KEY ("org_id","service_id") REFERENCES "public"."services"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tyre_sets" ADD CONSTRAINT "tyre_sets_org_id_order_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","order_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tyre_sets" ADD CONSTRAINT "tyre_sets_org_id_client_id_clients_org_id_id_fk" FOREIGN KEY ("org_id","client_id") REFERENCES "public"."clients"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tyre_sets" ADD CONSTRAINT "tyre_sets_org_id_vehicle_id_vehicles_org_id_id_fk" FOREIGN KEY ("org_id","vehicle_id") REFERENCES "public"."vehicles"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tyre_sets" ADD CONSTRAINT "tyre_sets_org_id_accepted_by_employees_org_id_id_fk" FOREIGN KEY ("org_id","accepted_by") REFERENCES "public"."employees"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "due_services_org_id_vehicle_id_due_date_index" ON "due_services" USING btree ("org_id","vehicle_id","due_date");--> statement-breakpoint
CREATE INDEX "due_services_org_id_due_date_vehicle_id_index" ON "due_services" USING btree ("org_id","due_date","vehicle_id");--> statement-breakpoint
CREATE INDEX "tyre_sets_org_id_order_id_index" ON "tyre_sets" USING btree ("org_id","order_id");--> statement-breakpoint
CREATE INDEX "tyre_sets_org_id_client_id_index" ON "tyre_sets" USING btree ("org_id","client_id");--> statement-breakpoint
CREATE INDEX "tyre_sets_org_id_vehicle_id_index" ON "tyre_sets" USING btree ("org_id","vehicle_id");--> statement-breakpoint
CREATE INDEX "tyre_sets_org_id_status_season_index" ON "tyre_sets" USING btree ("org_id","status","season");--> statement-breakpoint
CREATE INDEX "recommendations_declined_urgent_index" ON "recommendations" USING btree ("org_id","answered_at","sequence") WHERE is_urgent and status = 'declined';--> statement-breakpoint
CALL attach_stamp_triggers();
