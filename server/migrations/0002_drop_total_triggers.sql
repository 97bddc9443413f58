-- The writer of each ledger maintains its stored totals. CASCADE drops each function's triggers.
DROP FUNCTION
  add_payments_to_daily_totals,
  add_sale_entries_to_daily_totals,
  add_stock_movements_to_daily_totals,
  add_pay_entries_to_daily_totals,
  add_supplier_entries_to_daily_totals,
  add_expenses_to_daily_totals,
  add_cash_difference_to_daily_totals,
  update_pay_period_totals,
  update_review_counts
CASCADE;
