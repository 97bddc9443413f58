ALTER TABLE "board_columns" ADD CONSTRAINT "board_columns_system_status_check" CHECK ("board_columns"."system_status" in ('intake', 'in_progress', 'ready', 'handed_over', 'custom'));--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_price_check" CHECK ("services"."price" >= 0);--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_payment_source_check" CHECK ("expenses"."payment_source" in ('till', 'external'));--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_amount_check" CHECK (case when reversed_expense_id is null then amount > 0 else amount < 0 end);--> statement-breakpoint
ALTER TABLE "fiscal_attempts" ADD CONSTRAINT "fiscal_attempts_status_check" CHECK ("fiscal_attempts"."status" in ('unknown', 'executed', 'not_executed'));--> statement-breakpoint
ALTER TABLE "fiscal_documents" ADD CONSTRAINT "fiscal_documents_kind_check" CHECK ("fiscal_documents"."kind" in ('prepayment', 'settlement', 'credit_payment', 'return', 'reversal', 'opening_report', 'cash_in', 'cash_out', 'z_report'));--> statement-breakpoint
ALTER TABLE "fiscal_documents" ADD CONSTRAINT "fiscal_documents_status_check" CHECK ("fiscal_documents"."status" in ('pending', 'fiscalised', 'failed', 'skipped'));--> statement-breakpoint
ALTER TABLE "message_logs" ADD CONSTRAINT "message_logs_status_check" CHECK ("message_logs"."status" in ('queued', 'sent', 'failed'));--> statement-breakpoint
ALTER TABLE "message_logs" ADD CONSTRAINT "message_logs_delivery_status_check" CHECK ("message_logs"."delivery_status" in ('sent', 'failed', 'delivered', 'read'));--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_kind_check" CHECK ("order_lines"."kind" in ('service', 'goods'));--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_qty_check" CHECK ("order_lines"."qty" >= 0);--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_price_check" CHECK ("order_lines"."price" >= 0);--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_total_check" CHECK ("order_lines"."total" >= 0);--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_cost_check" CHECK ("order_lines"."cost" >= 0);--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_returned_qty_check" CHECK (returned_qty between 0 and qty);--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_status_check" CHECK ("work_orders"."status" in ('draft', 'open', 'ready', 'closed', 'cancelled'));--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_total_check" CHECK ("work_orders"."total" >= 0);--> statement-breakpoint
ALTER TABLE "integrations" ADD CONSTRAINT "integrations_status_check" CHECK ("integrations"."status" in ('unknown', 'working', 'failing'));--> statement-breakpoint
ALTER TABLE "instalment_plans" ADD CONSTRAINT "instalment_plans_status_check" CHECK ("instalment_plans"."status" in ('active', 'overdue', 'closed'));--> statement-breakpoint
ALTER TABLE "loyalty_entries" ADD CONSTRAINT "loyalty_entries_kind_check" CHECK ("loyalty_entries"."kind" in ('earned', 'spent', 'restored', 'revoked'));--> statement-breakpoint
ALTER TABLE "loyalty_entries" ADD CONSTRAINT "loyalty_entries_points_check" CHECK (case when kind in ('spent', 'revoked') then points < 0 else points > 0 end);--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_kind_check" CHECK ("payments"."kind" in ('payment', 'refund', 'correction'));--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_method_check" CHECK ("payments"."method" in ('cash', 'card', 'fps', 'instalment'));--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_amount_check" CHECK (case kind when 'payment' then amount > 0 when 'refund' then amount < 0 else amount <> 0 end);--> statement-breakpoint
ALTER TABLE "sale_entries" ADD CONSTRAINT "sale_entries_kind_check" CHECK ("sale_entries"."kind" in ('service', 'goods'));--> statement-breakpoint
ALTER TABLE "sale_entries" ADD CONSTRAINT "sale_entries_amount_check" CHECK (amount * qty >= 0);--> statement-breakpoint
ALTER TABLE "sale_entries" ADD CONSTRAINT "sale_entries_cost_check" CHECK (cost * qty >= 0);--> statement-breakpoint
ALTER TABLE "pay_entries" ADD CONSTRAINT "pay_entries_type_check" CHECK ("pay_entries"."type" in ('accrual', 'bonus', 'fine', 'advance', 'salary'));--> statement-breakpoint
ALTER TABLE "pay_entries" ADD CONSTRAINT "pay_entries_status_check" CHECK ("pay_entries"."status" in ('pending', 'confirmed'));--> statement-breakpoint
ALTER TABLE "pay_entries" ADD CONSTRAINT "pay_entries_accrual_kind_check" CHECK ("pay_entries"."accrual_kind" in ('service', 'promo', 'base_pay'));--> statement-breakpoint
ALTER TABLE "pay_entries" ADD CONSTRAINT "pay_entries_payment_source_check" CHECK ("pay_entries"."payment_source" in ('till', 'external'));--> statement-breakpoint
ALTER TABLE "pay_entries" ADD CONSTRAINT "pay_entries_amount_check" CHECK (case when type = 'accrual' then amount <> 0 when reversed_entry_id is null then amount > 0 else amount < 0 end);--> statement-breakpoint
ALTER TABLE "recommendations" ADD CONSTRAINT "recommendations_status_check" CHECK ("recommendations"."status" in ('pending', 'approved', 'declined', 'removed'));--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_status_check" CHECK ("bookings"."status" in ('booked', 'arrived', 'no_show', 'cancelled'));--> statement-breakpoint
ALTER TABLE "cash_collections" ADD CONSTRAINT "cash_collections_kind_check" CHECK ("cash_collections"."kind" in ('collection', 'deposit', 'payroll', 'supplier', 'expense'));--> statement-breakpoint
ALTER TABLE "cash_collections" ADD CONSTRAINT "cash_collections_amount_check" CHECK (amount <> 0);--> statement-breakpoint
ALTER TABLE "cash_shifts" ADD CONSTRAINT "cash_shifts_status_check" CHECK ("cash_shifts"."status" in ('open', 'closed'));--> statement-breakpoint
ALTER TABLE "cash_shifts" ADD CONSTRAINT "cash_shifts_float_check" CHECK ("cash_shifts"."float" >= 0);--> statement-breakpoint
ALTER TABLE "cash_shifts" ADD CONSTRAINT "cash_shifts_counted_cash_check" CHECK ("cash_shifts"."counted_cash" >= 0);--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_price_check" CHECK ("items"."price" >= 0);--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_cost_check" CHECK ("items"."cost" >= 0);--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_min_qty_check" CHECK ("items"."min_qty" >= 0);--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_type_check" CHECK ("stock_movements"."type" in ('in', 'out', 'adjust', 'return'));--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_source_check" CHECK ("stock_movements"."source" in ('order', 'refund', 'goods_receipt', 'supplier_return', 'stocktake', 'opening_stock', 'write_off', 'adjustment'));--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_cost_check" CHECK ("stock_movements"."cost" >= 0);--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_qty_check" CHECK (case type when 'adjust' then qty <> 0 when 'out' then qty < 0 else qty > 0 end);--> statement-breakpoint
ALTER TABLE "stocktake_lines" ADD CONSTRAINT "stocktake_lines_counted_qty_check" CHECK ("stocktake_lines"."counted_qty" >= 0);--> statement-breakpoint
ALTER TABLE "supplier_entries" ADD CONSTRAINT "supplier_entries_type_check" CHECK ("supplier_entries"."type" in ('goods_receipt', 'return', 'payment'));--> statement-breakpoint
ALTER TABLE "supplier_entries" ADD CONSTRAINT "supplier_entries_payment_source_check" CHECK ("supplier_entries"."payment_source" in ('till', 'external'));--> statement-breakpoint
ALTER TABLE "supplier_entries" ADD CONSTRAINT "supplier_entries_amount_check" CHECK (case when reversed_entry_id is null then amount >= 0 else amount <= 0 end);--> statement-breakpoint
ALTER TABLE "supplier_orders" ADD CONSTRAINT "supplier_orders_status_check" CHECK ("supplier_orders"."status" in ('draft', 'sent', 'received'));--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_status_check" CHECK ("calls"."status" in ('ringing', 'cancelled', 'in_progress', 'completed', 'missed', 'answered'));