-- A ledger is corrected by a new entry. Each trigger lists the ledger's amounts, quantities and
-- dates, and the columns by which its stored totals are grouped. A new ledger adds its own trigger.
CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE restrict_violation USING
    MESSAGE = format('%s of ledger %s is not allowed', TG_OP, TG_TABLE_NAME),
    HINT = 'Insert a correcting entry.';
END $$;

CREATE TRIGGER reject_ledger_change BEFORE DELETE OR TRUNCATE
OR UPDATE OF amount, date, created_at, kind, method, order_id, shift_id
ON payments EXECUTE FUNCTION reject_ledger_change();

CREATE TRIGGER reject_ledger_change BEFORE DELETE OR TRUNCATE
OR UPDATE OF amount, cost, qty, date, kind, mechanic_id
ON sale_entries EXECUTE FUNCTION reject_ledger_change();

CREATE TRIGGER reject_ledger_change BEFORE DELETE OR TRUNCATE
OR UPDATE OF qty, cost, cost_variance, at, type, source, item_id
ON stock_movements EXECUTE FUNCTION reject_ledger_change();

CREATE TRIGGER reject_ledger_change BEFORE DELETE OR TRUNCATE
OR UPDATE OF points, created_at, kind
ON loyalty_entries EXECUTE FUNCTION reject_ledger_change();

CREATE TRIGGER reject_ledger_change BEFORE DELETE OR TRUNCATE
OR UPDATE OF amount, line_amount, date, period, created_at, type, employee_id
ON pay_entries EXECUTE FUNCTION reject_ledger_change();

CREATE TRIGGER reject_ledger_change BEFORE DELETE OR TRUNCATE
OR UPDATE OF amount, debt_after, lines, at, local_date, type, supplier_id
ON supplier_entries EXECUTE FUNCTION reject_ledger_change();

CREATE TRIGGER reject_ledger_change BEFORE DELETE OR TRUNCATE
OR UPDATE OF amount, date, created_at
ON expenses EXECUTE FUNCTION reject_ledger_change();

CREATE TRIGGER reject_ledger_change BEFORE DELETE OR TRUNCATE
OR UPDATE OF amount, at, kind, shift_id
ON cash_collections EXECUTE FUNCTION reject_ledger_change();
