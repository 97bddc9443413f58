ALTER TABLE "order_links" ADD COLUMN "accepts_feedback" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "order_links_org_id_client_id_index" ON "order_links" USING btree ("org_id","client_id");--> statement-breakpoint
CREATE INDEX "reviews_org_id_client_id_index" ON "reviews" USING btree ("org_id","client_id") WHERE client_id is not null;--> statement-breakpoint
CREATE INDEX "winback_skips_org_id_client_id_index" ON "winback_skips" USING btree ("org_id","client_id");--> statement-breakpoint
CREATE INDEX "sale_entries_org_id_client_id_index" ON "sale_entries" USING btree ("org_id","client_id");--> statement-breakpoint
CREATE INDEX "recommendations_org_id_answered_by_client_id_index" ON "recommendations" USING btree ("org_id","answered_by_client_id") WHERE answered_by_client_id is not null;--> statement-breakpoint
CREATE INDEX "recommendations_org_id_vehicle_id_index" ON "recommendations" USING btree ("org_id","vehicle_id") WHERE vehicle_id is not null;--> statement-breakpoint
CREATE INDEX "bookings_org_id_vehicle_id_index" ON "bookings" USING btree ("org_id","vehicle_id") WHERE vehicle_id is not null;--> statement-breakpoint
-- The author of an earlier link is unknown, so only a link that the system sent accepts feedback.
UPDATE order_links SET accepts_feedback = true
WHERE token_hash IN (
  SELECT translate(encode(sha256(convert_to(token, 'UTF8')), 'base64'), '+/=', '-_')
  FROM message_logs, substring(placeholder_values ->> 'link' FROM '[0-9a-f]+$') AS token
);
