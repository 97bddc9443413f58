CREATE TABLE "inbound_messages" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "inbound_messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"client_id" uuid,
	"channel" text NOT NULL,
	"external_id" text NOT NULL,
	"sender_address" text NOT NULL,
	"sender_name" text NOT NULL,
	"content_kind" text NOT NULL,
	"text" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "inbound_messages_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "inbound_messages_org_id_channel_external_id_unique" UNIQUE("org_id","channel","external_id")
);
--> statement-breakpoint
ALTER TABLE "reviews" DROP CONSTRAINT "reviews_org_id_order_id_unique";--> statement-breakpoint
ALTER TABLE "reviews" ADD COLUMN "is_private" boolean GENERATED ALWAYS AS (source not in ('client_page', 'telegram', 'whatsapp')) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "reviews" ADD COLUMN "previous_rating" integer;--> statement-breakpoint
ALTER TABLE "message_logs" ADD COLUMN "cause_id" uuid;--> statement-breakpoint
ALTER TABLE "message_logs" ADD COLUMN "author_id" uuid;--> statement-breakpoint
ALTER TABLE "message_logs" ADD COLUMN "reply_phone" text;--> statement-breakpoint
ALTER TABLE "telegram_chats" ADD COLUMN "accepts_feedback" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "telegram_link_tokens" ADD COLUMN "restricted_token" text DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "inbound_messages" ADD CONSTRAINT "inbound_messages_org_id_client_id_clients_org_id_id_fk" FOREIGN KEY ("org_id","client_id") REFERENCES "public"."clients"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "inbound_messages_org_id_at_sequence_index" ON "inbound_messages" USING btree ("org_id","at","sequence");--> statement-breakpoint
CREATE INDEX "inbound_messages_org_id_client_id_index" ON "inbound_messages" USING btree ("org_id","client_id");--> statement-breakpoint
CREATE INDEX "inbound_messages_org_id_sender_address_sequence_index" ON "inbound_messages" USING btree ("org_id","sender_address","sequence");--> statement-breakpoint
CREATE INDEX "inbound_messages_unread_index" ON "inbound_messages" USING btree ("org_id","sender_address") WHERE read_at is null;--> statement-breakpoint
ALTER TABLE "message_logs" ADD CONSTRAINT "message_logs_org_id_author_id_employees_org_id_id_fk" FOREIGN KEY ("org_id","author_id") REFERENCES "public"."employees"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "message_logs_org_id_cause_id_index" ON "message_logs" USING btree ("org_id","cause_id") WHERE cause_id is not null;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_org_id_order_id_is_private_unique" UNIQUE("org_id","order_id","is_private");--> statement-breakpoint
ALTER TABLE "telegram_link_tokens" ADD CONSTRAINT "telegram_link_tokens_org_id_restricted_token_unique" UNIQUE("org_id","restricted_token");--> statement-breakpoint
CALL attach_stamp_triggers();
