DROP INDEX "payments_org_id_shift_id_index";--> statement-breakpoint
CREATE INDEX "work_orders_visits_index" ON "work_orders" USING btree ("org_id","client_id","closed_at","kind","total","points_spent") WHERE status = 'closed';--> statement-breakpoint
CREATE INDEX "payments_org_id_shift_id_sequence_index" ON "payments" USING btree ("org_id","shift_id","sequence");