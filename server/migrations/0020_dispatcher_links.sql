CREATE TABLE "dispatcher_links" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"encrypted_token" text NOT NULL,
	"client_id" uuid NOT NULL,
	CONSTRAINT "dispatcher_links_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "dispatcher_links_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "dispatcher_links" ADD CONSTRAINT "dispatcher_links_org_id_client_id_clients_org_id_id_fk" FOREIGN KEY ("org_id","client_id") REFERENCES "public"."clients"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "dispatcher_links_org_id_client_id_index" ON "dispatcher_links" USING btree ("org_id","client_id");--> statement-breakpoint
CALL attach_stamp_triggers();
