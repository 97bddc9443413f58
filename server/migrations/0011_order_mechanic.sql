ALTER TABLE "work_orders" ADD COLUMN "mechanic_id" uuid;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_org_id_mechanic_id_employees_org_id_id_fk" FOREIGN KEY ("org_id","mechanic_id") REFERENCES "public"."employees"("org_id","id") ON DELETE no action ON UPDATE no action;
