CREATE TABLE "booking_requests" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"address_hash" text NOT NULL,
	"consent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "booking_requests_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "booking_requests_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "online_booking_settings" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"token" text NOT NULL,
	"is_enabled" boolean NOT NULL,
	"service_ids" uuid[] NOT NULL,
	CONSTRAINT "online_booking_settings_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "online_booking_settings_token_unique" UNIQUE("token"),
	CONSTRAINT "online_booking_settings_org_id_unique" UNIQUE("org_id")
);
--> statement-breakpoint
ALTER TABLE "booking_requests" ADD CONSTRAINT "booking_requests_org_id_id_bookings_org_id_id_fk" FOREIGN KEY ("org_id","id") REFERENCES "public"."bookings"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "booking_requests_org_id_address_hash_consent_at_index" ON "booking_requests" USING btree ("org_id","address_hash","consent_at");--> statement-breakpoint
CREATE INDEX "bookings_requested_index" ON "bookings" USING btree ("org_id","start") WHERE status = 'requested';--> statement-breakpoint
CALL attach_stamp_triggers();
