CREATE INDEX "items_unknown_cost_index" ON "items" USING btree ("org_id","price") WHERE is_cost_unknown;--> statement-breakpoint
CREATE INDEX "stock_allocations_unknown_cost_index" ON "stock_allocations" USING btree ("org_id","item_id") WHERE is_cost_unknown;
