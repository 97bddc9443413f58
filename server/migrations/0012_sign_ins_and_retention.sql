CREATE TABLE "last_used_organisations" (
	"login" text PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"login" text,
	"revoked_org_ids" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation_fingerprints" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_checkpoints" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"checkpoint_revision" bigint NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"pruned_revision" bigint NOT NULL
);
--> statement-breakpoint
DROP INDEX "employees_phone_index";--> statement-breakpoint
DROP INDEX "employees_email_index";--> statement-breakpoint
-- A pending code has no requester, so it must be requested again.
DELETE FROM "verification_codes";--> statement-breakpoint
ALTER TABLE "verification_codes" DROP CONSTRAINT "verification_codes_pkey";--> statement-breakpoint
ALTER TABLE "verification_codes" ALTER COLUMN "attempt_count" SET DEFAULT 0;--> statement-breakpoint
ALTER TABLE "device_sessions" ADD COLUMN "sign_in_id" uuid NOT NULL DEFAULT gen_random_uuid();--> statement-breakpoint
ALTER TABLE "device_sessions" ALTER COLUMN "sign_in_id" DROP DEFAULT;--> statement-breakpoint
-- A change of login ends all sessions, so an employee's only login is the one that was verified.
INSERT INTO sign_ins (id, login)
SELECT sign_in_id, CASE WHEN phone IS NULL OR email IS NULL THEN coalesce(phone, email) END
FROM device_sessions
JOIN employees ON employees.org_id = device_sessions.org_id AND employees.id = employee_id;--> statement-breakpoint
INSERT INTO last_used_organisations (login, org_id)
SELECT login, org_id FROM employees, unnest(ARRAY[phone, email]) AS login
WHERE active AND login IS NOT NULL;--> statement-breakpoint
ALTER TABLE "verification_codes" ADD COLUMN "id" uuid PRIMARY KEY NOT NULL;--> statement-breakpoint
ALTER TABLE "verification_codes" ADD COLUMN "sequence" bigint NOT NULL GENERATED ALWAYS AS IDENTITY (sequence name "verification_codes_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1);--> statement-breakpoint
ALTER TABLE "verification_codes" ADD COLUMN "requester_key" text NOT NULL;--> statement-breakpoint
ALTER TABLE "verification_codes" ADD COLUMN "has_device_token" boolean NOT NULL;--> statement-breakpoint
ALTER TABLE "device_sessions" ADD CONSTRAINT "device_sessions_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "device_sessions_sign_in_id_index" ON "device_sessions" USING btree ("sign_in_id");--> statement-breakpoint
CREATE INDEX "verification_codes_login_requester_key_index" ON "verification_codes" USING btree ("login","requester_key");--> statement-breakpoint
CREATE UNIQUE INDEX "employees_phone_org_id_index" ON "employees" USING btree ("phone","org_id") WHERE active;--> statement-breakpoint
CREATE UNIQUE INDEX "employees_email_org_id_index" ON "employees" USING btree ("email","org_id") WHERE active;
