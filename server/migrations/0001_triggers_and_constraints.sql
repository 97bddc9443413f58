-- A write sets domkrat.revision in its first statement. A change made outside a write fails here.
CREATE FUNCTION get_write_revision() RETURNS bigint LANGUAGE sql STABLE AS $$
  SELECT current_setting('domkrat.revision')::bigint
$$;

CREATE FUNCTION record_row_change(change_org_id uuid, change_table text, change_row_id uuid)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO row_changes (org_id, table_name, row_id, change_revision)
  VALUES (change_org_id, change_table, change_row_id, get_write_revision())
  ON CONFLICT (org_id, row_id, table_name) DO UPDATE SET change_revision = excluded.change_revision;
END $$;

CREATE FUNCTION stamp_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' THEN
    PERFORM record_row_change(OLD.org_id, TG_TABLE_NAME, OLD.id);
    RETURN OLD;
  END IF;

  NEW.revision := get_write_revision();
  IF OLD.revision IS DISTINCT FROM NEW.revision THEN
    PERFORM record_row_change(NEW.org_id, TG_TABLE_NAME, NEW.id);
  END IF;
  RETURN NEW;
END $$;

-- A migration that adds a table with a revision column calls this procedure again.
CREATE PROCEDURE attach_stamp_triggers() LANGUAGE plpgsql AS $$
DECLARE
  synced_table text;
BEGIN
  FOR synced_table IN
    SELECT table_name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name = 'revision' AND table_name <> 'organisations'
  LOOP
    EXECUTE format(
      'CREATE OR REPLACE TRIGGER stamp_row BEFORE INSERT OR UPDATE OR DELETE ON %I
       FOR EACH ROW EXECUTE FUNCTION stamp_row()',
      synced_table
    );
  END LOOP;
END $$;

CALL attach_stamp_triggers();

CREATE FUNCTION stamp_organisation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.revision := get_write_revision();
  PERFORM record_row_change(NEW.id, TG_TABLE_NAME, NEW.id);
  RETURN NEW;
END $$;

-- Incrementing the counter is not a change of the organisation's settings.
CREATE TRIGGER stamp_row BEFORE UPDATE ON organisations
FOR EACH ROW WHEN (OLD.current_revision = NEW.current_revision)
EXECUTE FUNCTION stamp_organisation();

-- An order is synced as one record with its lines, payments, plan and receipts.
CREATE FUNCTION stamp_parent_order() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE work_orders SET revision = get_write_revision()
  WHERE org_id = coalesce(NEW.org_id, OLD.org_id)
    AND id = coalesce(NEW.order_id, OLD.order_id)
    AND revision <> get_write_revision();
  RETURN NULL;
END $$;

CREATE TRIGGER stamp_parent_order AFTER INSERT OR UPDATE OR DELETE ON order_lines
FOR EACH ROW EXECUTE FUNCTION stamp_parent_order();
CREATE TRIGGER stamp_parent_order AFTER INSERT ON payments
FOR EACH ROW EXECUTE FUNCTION stamp_parent_order();
CREATE TRIGGER stamp_parent_order AFTER INSERT OR UPDATE ON instalment_plans
FOR EACH ROW EXECUTE FUNCTION stamp_parent_order();
CREATE TRIGGER stamp_parent_order AFTER INSERT OR UPDATE ON fiscal_documents
FOR EACH ROW WHEN (NEW.order_id IS NOT NULL) EXECUTE FUNCTION stamp_parent_order();

-- A shift is synced with the totals of its payments and cash collections.
CREATE FUNCTION stamp_parent_shift() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE cash_shifts SET revision = get_write_revision()
  WHERE org_id = NEW.org_id AND id = NEW.shift_id AND revision <> get_write_revision();
  RETURN NULL;
END $$;

CREATE TRIGGER stamp_parent_shift AFTER INSERT ON payments
FOR EACH ROW EXECUTE FUNCTION stamp_parent_shift();
CREATE TRIGGER stamp_parent_shift AFTER INSERT ON cash_collections
FOR EACH ROW EXECUTE FUNCTION stamp_parent_shift();

-- finance_daily_totals and sale_daily_totals hold the sums of ledgers whose amounts and dates never
-- change after the insert. docs/rules/finance.md defines each sum.
CREATE FUNCTION add_payments_to_daily_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO finance_daily_totals AS totals (org_id, date, revenue)
  SELECT org_id, date, sum(amount) FROM inserted_rows
  WHERE method <> 'instalment'
  GROUP BY org_id, date
  ON CONFLICT (org_id, date) DO UPDATE SET revenue = totals.revenue + excluded.revenue;
  RETURN NULL;
END $$;

CREATE TRIGGER update_daily_totals AFTER INSERT ON payments
REFERENCING NEW TABLE AS inserted_rows
FOR EACH STATEMENT EXECUTE FUNCTION add_payments_to_daily_totals();

CREATE FUNCTION add_sale_entries_to_daily_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO finance_daily_totals AS totals (org_id, date, sales, returns, cost_of_goods)
  SELECT org_id, date, sum(greatest(amount, 0)), sum(greatest(-amount, 0)), sum(cost)
  FROM inserted_rows
  GROUP BY org_id, date
  ON CONFLICT (org_id, date) DO UPDATE SET
    sales = totals.sales + excluded.sales,
    returns = totals.returns + excluded.returns,
    cost_of_goods = totals.cost_of_goods + excluded.cost_of_goods;

  INSERT INTO sale_daily_totals AS totals (org_id, date, kind, mechanic_id, amount, line_count)
  SELECT org_id, date, kind, mechanic_id, sum(amount), count(*) FILTER (WHERE qty > 0)
  FROM inserted_rows
  GROUP BY org_id, date, kind, mechanic_id
  ON CONFLICT (org_id, date, kind, mechanic_id) DO UPDATE SET
    amount = totals.amount + excluded.amount,
    line_count = totals.line_count + excluded.line_count;
  RETURN NULL;
END $$;

CREATE TRIGGER update_daily_totals AFTER INSERT ON sale_entries
REFERENCING NEW TABLE AS inserted_rows
FOR EACH STATEMENT EXECUTE FUNCTION add_sale_entries_to_daily_totals();

CREATE FUNCTION add_stock_movements_to_daily_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  loss_sources constant text[] := ARRAY['write_off', 'adjustment', 'stocktake'];
BEGIN
  INSERT INTO finance_daily_totals AS totals (org_id, date, cost_of_goods, stock_losses)
  SELECT
    org_id,
    (at AT TIME ZONE organisations.time_zone)::date AS local_date,
    sum(cost_variance),
    coalesce(sum(round(-qty * cost)) FILTER (WHERE source = ANY (loss_sources)), 0)
  FROM inserted_rows JOIN organisations ON organisations.id = org_id
  WHERE cost_variance <> 0 OR source = ANY (loss_sources)
  GROUP BY org_id, local_date
  ON CONFLICT (org_id, date) DO UPDATE SET
    cost_of_goods = totals.cost_of_goods + excluded.cost_of_goods,
    stock_losses = totals.stock_losses + excluded.stock_losses;
  RETURN NULL;
END $$;

CREATE TRIGGER update_daily_totals AFTER INSERT ON stock_movements
REFERENCING NEW TABLE AS inserted_rows
FOR EACH STATEMENT EXECUTE FUNCTION add_stock_movements_to_daily_totals();

CREATE FUNCTION add_pay_entries_to_daily_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO finance_daily_totals AS totals (org_id, date, pay, payouts)
  SELECT
    org_id,
    date,
    sum(CASE WHEN type IN ('accrual', 'bonus') THEN amount WHEN type = 'fine' THEN -amount ELSE 0 END),
    sum(CASE WHEN type IN ('advance', 'salary') THEN amount ELSE 0 END)
  FROM inserted_rows
  GROUP BY org_id, date
  ON CONFLICT (org_id, date) DO UPDATE SET
    pay = totals.pay + excluded.pay,
    payouts = totals.payouts + excluded.payouts;
  RETURN NULL;
END $$;

CREATE TRIGGER update_daily_totals AFTER INSERT ON pay_entries
REFERENCING NEW TABLE AS inserted_rows
FOR EACH STATEMENT EXECUTE FUNCTION add_pay_entries_to_daily_totals();

CREATE FUNCTION add_supplier_entries_to_daily_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO finance_daily_totals AS totals (org_id, date, supplier_payments)
  SELECT org_id, local_date, sum(amount) FROM inserted_rows
  WHERE type = 'payment'
  GROUP BY org_id, local_date
  ON CONFLICT (org_id, date) DO UPDATE SET
    supplier_payments = totals.supplier_payments + excluded.supplier_payments;
  RETURN NULL;
END $$;

CREATE TRIGGER update_daily_totals AFTER INSERT ON supplier_entries
REFERENCING NEW TABLE AS inserted_rows
FOR EACH STATEMENT EXECUTE FUNCTION add_supplier_entries_to_daily_totals();

CREATE FUNCTION add_expenses_to_daily_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO finance_daily_totals AS totals (org_id, date, expenses)
  SELECT org_id, date, sum(amount) FROM inserted_rows
  GROUP BY org_id, date
  ON CONFLICT (org_id, date) DO UPDATE SET expenses = totals.expenses + excluded.expenses;
  RETURN NULL;
END $$;

CREATE TRIGGER update_daily_totals AFTER INSERT ON expenses
REFERENCING NEW TABLE AS inserted_rows
FOR EACH STATEMENT EXECUTE FUNCTION add_expenses_to_daily_totals();

-- cash_difference is set once, together with closed_at.
CREATE FUNCTION add_cash_difference_to_daily_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO finance_daily_totals AS totals (org_id, date, cash_difference)
  SELECT id, (NEW.closed_at AT TIME ZONE time_zone)::date, NEW.cash_difference
  FROM organisations WHERE id = NEW.org_id
  ON CONFLICT (org_id, date) DO UPDATE SET
    cash_difference = totals.cash_difference + excluded.cash_difference;
  RETURN NULL;
END $$;

CREATE TRIGGER update_daily_totals AFTER INSERT OR UPDATE OF cash_difference ON cash_shifts
FOR EACH ROW WHEN (NEW.cash_difference <> 0) EXECUTE FUNCTION add_cash_difference_to_daily_totals();

-- Covering indexes of the analytics queries. Drizzle cannot declare INCLUDE columns.
CREATE INDEX work_orders_handover_index ON work_orders (org_id, client_id)
INCLUDE (closed_at) WHERE status = 'closed';

CREATE INDEX sale_entries_top_sales_index ON sale_entries (org_id, kind, date)
INCLUDE (amount, cost, item_id, service_id, qty, name);

-- Sorted by the group key of listTopSales, so a long period needs no sort.
CREATE INDEX sale_entries_sale_key_index ON sale_entries (
  org_id,
  kind,
  coalesce(item_id, service_id),
  (CASE WHEN coalesce(item_id, service_id) IS NULL THEN name END),
  date
) INCLUDE (amount, cost, item_id, service_id, qty, name);

-- pay_period_totals holds the sums of pay_entries, whose amounts never change after the insert.
CREATE FUNCTION update_pay_period_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO pay_period_totals (org_id, employee_id, period, type, amount)
  SELECT org_id, employee_id, period, type, sum(amount) FROM inserted_entries
  GROUP BY org_id, employee_id, period, type
  ON CONFLICT (org_id, employee_id, period, type)
  DO UPDATE SET amount = pay_period_totals.amount + excluded.amount;
  RETURN NULL;
END $$;

CREATE TRIGGER update_pay_period_totals AFTER INSERT ON pay_entries
REFERENCING NEW TABLE AS inserted_entries
FOR EACH STATEMENT EXECUTE FUNCTION update_pay_period_totals();

-- Adds changed_reviews to review_counts. The trigger's argument is the sign: 1 or -1.
CREATE FUNCTION update_review_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO review_counts (org_id, mechanic_id, rating, review_count)
  SELECT org_id, mechanic_id, rating, count(*) * TG_ARGV[0]::integer
  FROM changed_reviews, unnest(array_append(mechanic_ids, NULL)) AS mechanic_id
  GROUP BY org_id, mechanic_id, rating
  ON CONFLICT (org_id, mechanic_id, rating)
  DO UPDATE SET review_count = review_counts.review_count + excluded.review_count;
  RETURN NULL;
END $$;

CREATE TRIGGER add_inserted_reviews AFTER INSERT ON reviews
REFERENCING NEW TABLE AS changed_reviews
FOR EACH STATEMENT EXECUTE FUNCTION update_review_counts('1');

CREATE TRIGGER add_updated_reviews AFTER UPDATE ON reviews
REFERENCING NEW TABLE AS changed_reviews
FOR EACH STATEMENT EXECUTE FUNCTION update_review_counts('1');

CREATE TRIGGER subtract_updated_reviews AFTER UPDATE ON reviews
REFERENCING OLD TABLE AS changed_reviews
FOR EACH STATEMENT EXECUTE FUNCTION update_review_counts('-1');
