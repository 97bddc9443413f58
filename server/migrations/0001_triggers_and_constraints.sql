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
