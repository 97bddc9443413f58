ALTER TABLE "bookings" DROP CONSTRAINT "bookings_status_check";--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "booking_group_id" uuid;--> statement-breakpoint
ALTER TABLE "working_hours" ADD COLUMN "start_date" date;--> statement-breakpoint
ALTER TABLE "working_hours" ADD COLUMN "end_date" date;--> statement-breakpoint
ALTER TABLE "working_hours" ADD COLUMN "previous_periods" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
CREATE INDEX "bookings_org_id_booking_group_id_index" ON "bookings" USING btree ("org_id","booking_group_id");--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_status_check" CHECK ("bookings"."status" in ('requested', 'booked', 'arrived', 'no_show', 'cancelled'));
