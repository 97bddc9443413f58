CREATE TABLE "audit_entries" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"employee_id" uuid,
	"action" text NOT NULL,
	"kind" text,
	"entity_id" uuid NOT NULL,
	"order_id" uuid,
	"details" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "audit_entries_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "device_sessions" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"employee_id" uuid NOT NULL,
	"device_name" text NOT NULL,
	"app_version" text NOT NULL,
	"push_token" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "device_sessions_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "session_tokens" (
	"refresh_token_hash" text PRIMARY KEY NOT NULL,
	"access_token_hash" text NOT NULL,
	"predecessor_hash" text,
	"org_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "session_tokens_access_token_hash_unique" UNIQUE("access_token_hash")
);
--> statement-breakpoint
CREATE TABLE "verification_codes" (
	"login" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "board_columns" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"title" text NOT NULL,
	"position" integer NOT NULL,
	"system_status" text NOT NULL,
	CONSTRAINT "board_columns_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "services" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"field_edits" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"name" text NOT NULL,
	"unit" text DEFAULT 'piece' NOT NULL,
	"price" bigint NOT NULL,
	"earlier_prices" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"labour_hours" numeric(14, 3) DEFAULT 0 NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "services_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "service_packages" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"field_edits" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"name" text NOT NULL,
	"lines" jsonb NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "service_packages_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "order_links" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"order_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "order_links_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "order_links_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"field_edits" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"messenger" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"loyalty_points" integer DEFAULT 0 NOT NULL,
	"last_visit_at" date,
	"marketing_consent_at" timestamp (3) with time zone,
	"archived" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "clients_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"field_edits" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"client_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"plate_format" text NOT NULL,
	"make" text DEFAULT '' NOT NULL,
	"model" text DEFAULT '' NOT NULL,
	"year" integer,
	"vin" text DEFAULT '' NOT NULL,
	"mileage" integer,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "vehicles_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "employees" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"auth_user_id" text DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"email" text,
	"role" text NOT NULL,
	"permissions" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"service_rate_pct" numeric(5, 2) DEFAULT 0 NOT NULL,
	"monthly_base_pay" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "employees_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "expenses_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"category" text NOT NULL,
	"amount" bigint NOT NULL,
	"date" date NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"payment_source" text NOT NULL,
	"reversed_expense_id" uuid,
	"reversed_at" timestamp (3) with time zone,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "expenses_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "finance_daily_totals" (
	"org_id" uuid NOT NULL,
	"date" date NOT NULL,
	"revenue" bigint DEFAULT 0 NOT NULL,
	"sales" bigint DEFAULT 0 NOT NULL,
	"returns" bigint DEFAULT 0 NOT NULL,
	"cost_of_goods" bigint DEFAULT 0 NOT NULL,
	"stock_losses" bigint DEFAULT 0 NOT NULL,
	"pay" bigint DEFAULT 0 NOT NULL,
	"expenses" bigint DEFAULT 0 NOT NULL,
	"cash_difference" bigint DEFAULT 0 NOT NULL,
	"supplier_payments" bigint DEFAULT 0 NOT NULL,
	"payouts" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "finance_daily_totals_org_id_date_pk" PRIMARY KEY("org_id","date")
);
--> statement-breakpoint
CREATE TABLE "sale_daily_totals" (
	"org_id" uuid NOT NULL,
	"date" date NOT NULL,
	"kind" text NOT NULL,
	"mechanic_id" uuid,
	"amount" bigint NOT NULL,
	"line_count" integer NOT NULL,
	CONSTRAINT "sale_daily_totals_org_id_date_kind_mechanic_id_unique" UNIQUE NULLS NOT DISTINCT("org_id","date","kind","mechanic_id")
);
--> statement-breakpoint
CREATE TABLE "fiscal_attempts" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"number" integer NOT NULL,
	"document_id" uuid NOT NULL,
	"task" jsonb NOT NULL,
	"completes_document" boolean NOT NULL,
	"last_document_number" integer NOT NULL,
	"cash_operation_count" integer NOT NULL,
	"status" text DEFAULT 'unknown' NOT NULL,
	"error_code" integer,
	"is_print_pending" boolean DEFAULT false NOT NULL,
	"follow_up_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "fiscal_attempts_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "fiscal_attempts_org_id_number_unique" UNIQUE("org_id","number")
);
--> statement-breakpoint
CREATE TABLE "fiscal_documents" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "fiscal_documents_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"order_id" uuid,
	"shift_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"content" jsonb,
	"receipt_ref" text,
	"fiscal_details" jsonb,
	"is_correction" boolean DEFAULT false NOT NULL,
	"reversed_task_type" text,
	"resolved_by" uuid,
	"failure_reason" text,
	"failure_detail" text,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "fiscal_documents_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "import_runs" (
	"org_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"written_count" integer DEFAULT 0 NOT NULL,
	"total_count" integer DEFAULT 0 NOT NULL,
	"result" json,
	CONSTRAINT "import_runs_org_id_employee_id_key_pk" PRIMARY KEY("org_id","employee_id","key")
);
--> statement-breakpoint
CREATE TABLE "acknowledgements" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"doc_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "acknowledgements_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "docs" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"kind" text NOT NULL,
	"section" text DEFAULT '' NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"media" text[] NOT NULL,
	"video_ids" text[] NOT NULL,
	"requires_ack" boolean NOT NULL,
	"version" integer NOT NULL,
	"required_version" integer NOT NULL,
	"updated_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "docs_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "map_links" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"yandex" text NOT NULL,
	"two_gis" text NOT NULL,
	"google" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_counts" (
	"org_id" uuid NOT NULL,
	"mechanic_id" uuid,
	"rating" integer NOT NULL,
	"review_count" integer NOT NULL,
	CONSTRAINT "review_counts_org_id_mechanic_id_rating_unique" UNIQUE NULLS NOT DISTINCT("org_id","mechanic_id","rating")
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reviews_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid,
	"order_number" integer,
	"client_id" uuid,
	"mechanic_ids" uuid[] DEFAULT '{}' NOT NULL,
	"rating" integer NOT NULL,
	"text" text DEFAULT '' NOT NULL,
	"source" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"handled_at" timestamp (3) with time zone,
	"handled_by" uuid,
	"handling_note" text DEFAULT '' NOT NULL,
	CONSTRAINT "reviews_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "reviews_org_id_order_id_unique" UNIQUE("org_id","order_id")
);
--> statement-breakpoint
CREATE TABLE "winback_campaigns" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "winback_campaigns_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"pending_client_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "winback_campaigns_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "winback_skips" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "winback_skips_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"content_type" text NOT NULL,
	"byte_count" integer NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"unreferenced_since" timestamp (3) with time zone,
	CONSTRAINT "media_files_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "message_logs" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "message_logs_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"client_id" uuid NOT NULL,
	"order_id" uuid,
	"booking_start" timestamp (3) with time zone,
	"campaign_id" uuid,
	"channel" text NOT NULL,
	"template" text NOT NULL,
	"origin" text NOT NULL,
	"status" text NOT NULL,
	"delivery_status" text,
	"failure_reason" text,
	"text" text NOT NULL,
	"placeholder_values" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	CONSTRAINT "message_logs_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "message_queue_leases" (
	"org_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"origin" text NOT NULL,
	"acquired_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "message_queue_leases_org_id_channel_origin_pk" PRIMARY KEY("org_id","channel","origin")
);
--> statement-breakpoint
CREATE TABLE "message_templates" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"template" text NOT NULL,
	"text" text NOT NULL,
	"is_enabled" boolean NOT NULL,
	CONSTRAINT "message_templates_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "message_templates_org_id_template_unique" UNIQUE("org_id","template")
);
--> statement-breakpoint
CREATE TABLE "queued_messages" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "queued_messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"channel" text NOT NULL,
	"origin" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	"is_in_flight" boolean DEFAULT false NOT NULL,
	CONSTRAINT "queued_messages_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "telegram_chats" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"chat_id" bigint NOT NULL,
	"linked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "telegram_chats_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "telegram_link_tokens" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "telegram_link_tokens_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "telegram_link_tokens_org_id_token_unique" UNIQUE("org_id","token")
);
--> statement-breakpoint
CREATE TABLE "telegram_offsets" (
	"org_id" uuid NOT NULL,
	"bot_id" bigint NOT NULL,
	"next_update_id" bigint NOT NULL,
	CONSTRAINT "telegram_offsets_org_id_bot_id_pk" PRIMARY KEY("org_id","bot_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"employee_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"screen_path" text NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "order_lines_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"field_edits" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"order_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"item_id" uuid,
	"service_id" uuid,
	"name" text NOT NULL,
	"unit" text NOT NULL,
	"sku" text DEFAULT '' NOT NULL,
	"manufacturer" text DEFAULT '' NOT NULL,
	"qty" numeric(14, 3) NOT NULL,
	"price" bigint NOT NULL,
	"discount_pct" numeric(5, 2) NOT NULL,
	"total" bigint NOT NULL,
	"cost" bigint NOT NULL,
	"mechanic_id" uuid,
	"is_client_part" boolean DEFAULT false NOT NULL,
	"returned_qty" numeric(14, 3) DEFAULT 0 NOT NULL,
	CONSTRAINT "order_lines_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "work_orders" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"field_edits" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"number" integer NOT NULL,
	"client_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"column_id" uuid,
	"status" text NOT NULL,
	"total" bigint NOT NULL,
	"paid" bigint DEFAULT 0 NOT NULL,
	"points_spent" integer DEFAULT 0 NOT NULL,
	"points_earned" integer DEFAULT 0 NOT NULL,
	"returned_amount" bigint DEFAULT 0 NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"complaint" text DEFAULT '' NOT NULL,
	"visible_damage" text DEFAULT '' NOT NULL,
	"mileage" integer,
	"promised_at" timestamp (3) with time zone,
	"photos" text[] DEFAULT '{}' NOT NULL,
	"cancellation_reason" text,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "work_orders_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "work_orders_org_id_number_unique" UNIQUE("org_id","number")
);
--> statement-breakpoint
CREATE TABLE "integrations" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"kind" text NOT NULL,
	"encrypted_settings" text NOT NULL,
	"status" text NOT NULL,
	"failure_reason" text,
	"status_changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "integrations_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "integrations_org_id_kind_unique" UNIQUE("org_id","kind")
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"current_revision" bigint DEFAULT 0 NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"legal_name" text DEFAULT '' NOT NULL,
	"tax_id" text DEFAULT '' NOT NULL,
	"registration_number" text DEFAULT '' NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"phone" text,
	"time_zone" text NOT NULL,
	"till_mode" text DEFAULT 'mechanic' NOT NULL,
	"tax_system" text DEFAULT 'usn_income' NOT NULL,
	"vat_rate" text DEFAULT 'none' NOT NULL,
	"loyalty_earn_pct" numeric(5, 2) DEFAULT 0 NOT NULL,
	"loyalty_max_pay_pct" numeric(5, 2) DEFAULT 30 NOT NULL,
	"winback_days" integer DEFAULT 180 NOT NULL,
	"warranty_text" text DEFAULT '' NOT NULL,
	"sbp_link" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "instalment_plans" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "instalment_plans_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"total" bigint NOT NULL,
	"paid" bigint NOT NULL,
	"next_due" date,
	"status" text NOT NULL,
	"instalments" jsonb NOT NULL,
	CONSTRAINT "instalment_plans_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "loyalty_entries" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "loyalty_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"client_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"points" integer NOT NULL,
	"earn_pct" numeric(5, 2),
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "loyalty_entries_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"method" text NOT NULL,
	"amount" bigint NOT NULL,
	"corrected_payment_id" uuid,
	"fiscal_document_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "payments_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "sale_entries" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"date" date NOT NULL,
	"order_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"line_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"item_id" uuid,
	"service_id" uuid,
	"mechanic_id" uuid,
	"name" text NOT NULL,
	"qty" numeric(14, 3) NOT NULL,
	"amount" bigint NOT NULL,
	"cost" bigint NOT NULL,
	CONSTRAINT "sale_entries_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "pay_entries" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "pay_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"employee_id" uuid NOT NULL,
	"type" text NOT NULL,
	"amount" bigint NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'confirmed' NOT NULL,
	"period" text NOT NULL,
	"date" date NOT NULL,
	"accrual_kind" text,
	"order_id" uuid,
	"order_number" integer,
	"line_id" uuid,
	"line_amount" bigint,
	"rate_pct" numeric(5, 2),
	"payment_source" text,
	"reversed_entry_id" uuid,
	"reversed_at" timestamp (3) with time zone,
	"confirmed_at" timestamp (3) with time zone,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pay_entries_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "pay_period_totals" (
	"org_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"period" text NOT NULL,
	"type" text NOT NULL,
	"amount" bigint NOT NULL,
	CONSTRAINT "pay_period_totals_org_id_employee_id_period_type_pk" PRIMARY KEY("org_id","employee_id","period","type")
);
--> statement-breakpoint
CREATE TABLE "recommendations" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"field_edits" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "recommendations_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"offer" jsonb NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"photos" text[] DEFAULT '{}' NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"answered_by_client_id" uuid,
	"answer_recorded_by" uuid,
	CONSTRAINT "recommendations_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "absences" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"employee_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "absences_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "bays" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"name" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "bays_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"mechanic_id" uuid NOT NULL,
	"bay_id" uuid,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"order_id" uuid,
	"client_id" uuid,
	"vehicle_id" uuid,
	"contact_name" text DEFAULT '' NOT NULL,
	"contact_phone" text,
	"vehicle_name" text DEFAULT '' NOT NULL,
	"service_ids" uuid[] DEFAULT '{}' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	CONSTRAINT "bookings_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "working_hours" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"pattern" jsonb NOT NULL,
	CONSTRAINT "working_hours_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "cash_collections" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "cash_collections_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"shift_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"ref_id" uuid,
	"comment" text DEFAULT '' NOT NULL,
	"created_by" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "cash_collections_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "cash_shifts" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"number" integer NOT NULL,
	"opened_by" uuid NOT NULL,
	"float" bigint NOT NULL,
	"status" text NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"closed_by" uuid,
	"closed_at" timestamp (3) with time zone,
	"totals" jsonb,
	"counted_cash" bigint,
	"cash_difference" bigint,
	"z_ref" text,
	CONSTRAINT "cash_shifts_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "cash_shifts_org_id_number_unique" UNIQUE("org_id","number")
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"name" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "categories_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"field_edits" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"category_id" uuid,
	"name" text NOT NULL,
	"sku" text DEFAULT '' NOT NULL,
	"barcode" text DEFAULT '' NOT NULL,
	"manufacturer" text DEFAULT '' NOT NULL,
	"storage_location" text DEFAULT '' NOT NULL,
	"unit" text DEFAULT 'piece' NOT NULL,
	"qty" numeric(14, 3) DEFAULT 0 NOT NULL,
	"min_qty" numeric(14, 3) DEFAULT 0 NOT NULL,
	"price" bigint NOT NULL,
	"cost" bigint DEFAULT 0 NOT NULL,
	"promo_pct" numeric(5, 2),
	"photos" text[] DEFAULT '{}' NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "items_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "price_changes" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "price_changes_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"item_id" uuid NOT NULL,
	"price" bigint NOT NULL,
	"created_by" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "price_changes_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_movements" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "stock_movements_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"item_id" uuid NOT NULL,
	"type" text NOT NULL,
	"source" text NOT NULL,
	"ref_id" uuid,
	"qty" numeric(14, 3) NOT NULL,
	"cost" bigint NOT NULL,
	"cost_variance" bigint NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"created_by" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stock_movements_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "stocktake_lines" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "stocktake_lines_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"stocktake_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"counted_qty" numeric(14, 3) NOT NULL,
	"counted_at" timestamp (3) with time zone NOT NULL,
	"cost" bigint NOT NULL,
	"is_skipped" boolean NOT NULL,
	CONSTRAINT "stocktake_lines_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "stocktakes" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"number" integer NOT NULL,
	"line_count" integer NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stocktakes_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "stocktakes_org_id_number_unique" UNIQUE("org_id","number")
);
--> statement-breakpoint
CREATE TABLE "supplier_entries" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "supplier_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"supplier_id" uuid NOT NULL,
	"supplier_order_id" uuid,
	"type" text NOT NULL,
	"amount" bigint NOT NULL,
	"debt_after" bigint NOT NULL,
	"lines" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"invoice_no" text DEFAULT '' NOT NULL,
	"invoice_key" text DEFAULT '' NOT NULL,
	"payment_source" text,
	"comment" text DEFAULT '' NOT NULL,
	"reversed_entry_id" uuid,
	"reversed_at" timestamp (3) with time zone,
	"created_by" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"local_date" date NOT NULL,
	CONSTRAINT "supplier_entries_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "supplier_orders" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"number" integer NOT NULL,
	"supplier_id" uuid NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"lines" jsonb NOT NULL,
	"invoice_no" text DEFAULT '' NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "supplier_orders_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "supplier_orders_org_id_number_unique" UNIQUE("org_id","number")
);
--> statement-breakpoint
CREATE TABLE "suppliers" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"field_edits" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"tax_id" text DEFAULT '' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"debt" bigint DEFAULT 0 NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "suppliers_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "row_changes" (
	"org_id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"row_id" uuid NOT NULL,
	"change_revision" bigint NOT NULL,
	CONSTRAINT "row_changes_org_id_row_id_table_name_pk" PRIMARY KEY("org_id","row_id","table_name")
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"pbx_call_id" text NOT NULL,
	"direction" text NOT NULL,
	"phone" text,
	"status" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"duration_seconds" integer DEFAULT 0 NOT NULL,
	"returned_at" timestamp (3) with time zone,
	CONSTRAINT "calls_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "calls_org_id_pbx_call_id_unique" UNIQUE("org_id","pbx_call_id")
);
--> statement-breakpoint
CREATE TABLE "idempotency_records" (
	"org_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"resource_id" text NOT NULL,
	"write_revision" bigint NOT NULL,
	"warnings" jsonb NOT NULL,
	"conflicts" jsonb NOT NULL,
	CONSTRAINT "idempotency_records_org_id_employee_id_key_pk" PRIMARY KEY("org_id","employee_id","key")
);
--> statement-breakpoint
ALTER TABLE "device_sessions" ADD CONSTRAINT "device_sessions_org_id_employee_id_employees_org_id_id_fk" FOREIGN KEY ("org_id","employee_id") REFERENCES "public"."employees"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_tokens" ADD CONSTRAINT "session_tokens_org_id_session_id_device_sessions_org_id_id_fk" FOREIGN KEY ("org_id","session_id") REFERENCES "public"."device_sessions"("org_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_links" ADD CONSTRAINT "order_links_org_id_order_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","order_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_links" ADD CONSTRAINT "order_links_org_id_client_id_clients_org_id_id_fk" FOREIGN KEY ("org_id","client_id") REFERENCES "public"."clients"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_org_id_client_id_clients_org_id_id_fk" FOREIGN KEY ("org_id","client_id") REFERENCES "public"."clients"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fiscal_attempts" ADD CONSTRAINT "fiscal_attempts_org_id_document_id_fiscal_documents_org_id_id_fk" FOREIGN KEY ("org_id","document_id") REFERENCES "public"."fiscal_documents"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fiscal_documents" ADD CONSTRAINT "fiscal_documents_org_id_order_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","order_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fiscal_documents" ADD CONSTRAINT "fiscal_documents_org_id_shift_id_cash_shifts_org_id_id_fk" FOREIGN KEY ("org_id","shift_id") REFERENCES "public"."cash_shifts"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "acknowledgements" ADD CONSTRAINT "acknowledgements_org_id_doc_id_docs_org_id_id_fk" FOREIGN KEY ("org_id","doc_id") REFERENCES "public"."docs"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "acknowledgements" ADD CONSTRAINT "acknowledgements_org_id_employee_id_employees_org_id_id_fk" FOREIGN KEY ("org_id","employee_id") REFERENCES "public"."employees"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "docs" ADD CONSTRAINT "docs_org_id_updated_by_employees_org_id_id_fk" FOREIGN KEY ("org_id","updated_by") REFERENCES "public"."employees"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_org_id_order_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","order_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_org_id_handled_by_employees_org_id_id_fk" FOREIGN KEY ("org_id","handled_by") REFERENCES "public"."employees"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "winback_skips" ADD CONSTRAINT "winback_skips_org_id_campaign_id_winback_campaigns_org_id_id_fk" FOREIGN KEY ("org_id","campaign_id") REFERENCES "public"."winback_campaigns"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "winback_skips" ADD CONSTRAINT "winback_skips_org_id_client_id_clients_org_id_id_fk" FOREIGN KEY ("org_id","client_id") REFERENCES "public"."clients"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_logs" ADD CONSTRAINT "message_logs_org_id_client_id_clients_org_id_id_fk" FOREIGN KEY ("org_id","client_id") REFERENCES "public"."clients"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_logs" ADD CONSTRAINT "message_logs_org_id_order_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","order_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queued_messages" ADD CONSTRAINT "queued_messages_org_id_id_message_logs_org_id_id_fk" FOREIGN KEY ("org_id","id") REFERENCES "public"."message_logs"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "telegram_chats" ADD CONSTRAINT "telegram_chats_org_id_id_clients_org_id_id_fk" FOREIGN KEY ("org_id","id") REFERENCES "public"."clients"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "telegram_link_tokens" ADD CONSTRAINT "telegram_link_tokens_org_id_id_clients_org_id_id_fk" FOREIGN KEY ("org_id","id") REFERENCES "public"."clients"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_org_id_employee_id_employees_org_id_id_fk" FOREIGN KEY ("org_id","employee_id") REFERENCES "public"."employees"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_org_id_order_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","order_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_org_id_item_id_items_org_id_id_fk" FOREIGN KEY ("org_id","item_id") REFERENCES "public"."items"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_org_id_service_id_services_org_id_id_fk" FOREIGN KEY ("org_id","service_id") REFERENCES "public"."services"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_org_id_mechanic_id_employees_org_id_id_fk" FOREIGN KEY ("org_id","mechanic_id") REFERENCES "public"."employees"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_org_id_client_id_clients_org_id_id_fk" FOREIGN KEY ("org_id","client_id") REFERENCES "public"."clients"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_org_id_vehicle_id_vehicles_org_id_id_fk" FOREIGN KEY ("org_id","vehicle_id") REFERENCES "public"."vehicles"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_org_id_column_id_board_columns_org_id_id_fk" FOREIGN KEY ("org_id","column_id") REFERENCES "public"."board_columns"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "instalment_plans" ADD CONSTRAINT "instalment_plans_org_id_order_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","order_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loyalty_entries" ADD CONSTRAINT "loyalty_entries_org_id_client_id_clients_org_id_id_fk" FOREIGN KEY ("org_id","client_id") REFERENCES "public"."clients"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loyalty_entries" ADD CONSTRAINT "loyalty_entries_org_id_order_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","order_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_org_id_order_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","order_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_org_id_shift_id_cash_shifts_org_id_id_fk" FOREIGN KEY ("org_id","shift_id") REFERENCES "public"."cash_shifts"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_org_id_fiscal_document_id_fiscal_documents_org_id_id_fk" FOREIGN KEY ("org_id","fiscal_document_id") REFERENCES "public"."fiscal_documents"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_entries" ADD CONSTRAINT "sale_entries_org_id_order_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","order_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_entries" ADD CONSTRAINT "pay_entries_org_id_employee_id_employees_org_id_id_fk" FOREIGN KEY ("org_id","employee_id") REFERENCES "public"."employees"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_entries" ADD CONSTRAINT "pay_entries_org_id_order_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","order_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendations" ADD CONSTRAINT "recommendations_org_id_order_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","order_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendations" ADD CONSTRAINT "recommendations_org_id_vehicle_id_vehicles_org_id_id_fk" FOREIGN KEY ("org_id","vehicle_id") REFERENCES "public"."vehicles"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendations" ADD CONSTRAINT "recommendations_org_id_answered_by_client_id_clients_org_id_id_fk" FOREIGN KEY ("org_id","answered_by_client_id") REFERENCES "public"."clients"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_org_id_employee_id_employees_org_id_id_fk" FOREIGN KEY ("org_id","employee_id") REFERENCES "public"."employees"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_org_id_mechanic_id_employees_org_id_id_fk" FOREIGN KEY ("org_id","mechanic_id") REFERENCES "public"."employees"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_org_id_bay_id_bays_org_id_id_fk" FOREIGN KEY ("org_id","bay_id") REFERENCES "public"."bays"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_org_id_order_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","order_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_org_id_client_id_clients_org_id_id_fk" FOREIGN KEY ("org_id","client_id") REFERENCES "public"."clients"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_org_id_vehicle_id_vehicles_org_id_id_fk" FOREIGN KEY ("org_id","vehicle_id") REFERENCES "public"."vehicles"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "working_hours" ADD CONSTRAINT "working_hours_org_id_id_employees_org_id_id_fk" FOREIGN KEY ("org_id","id") REFERENCES "public"."employees"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_collections" ADD CONSTRAINT "cash_collections_org_id_shift_id_cash_shifts_org_id_id_fk" FOREIGN KEY ("org_id","shift_id") REFERENCES "public"."cash_shifts"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_org_id_category_id_categories_org_id_id_fk" FOREIGN KEY ("org_id","category_id") REFERENCES "public"."categories"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_changes" ADD CONSTRAINT "price_changes_org_id_item_id_items_org_id_id_fk" FOREIGN KEY ("org_id","item_id") REFERENCES "public"."items"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_org_id_item_id_items_org_id_id_fk" FOREIGN KEY ("org_id","item_id") REFERENCES "public"."items"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stocktake_lines" ADD CONSTRAINT "stocktake_lines_org_id_stocktake_id_stocktakes_org_id_id_fk" FOREIGN KEY ("org_id","stocktake_id") REFERENCES "public"."stocktakes"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stocktake_lines" ADD CONSTRAINT "stocktake_lines_org_id_item_id_items_org_id_id_fk" FOREIGN KEY ("org_id","item_id") REFERENCES "public"."items"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_entries" ADD CONSTRAINT "supplier_entries_org_id_supplier_id_suppliers_org_id_id_fk" FOREIGN KEY ("org_id","supplier_id") REFERENCES "public"."suppliers"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_entries" ADD CONSTRAINT "supplier_entries_org_id_supplier_order_id_supplier_orders_org_id_id_fk" FOREIGN KEY ("org_id","supplier_order_id") REFERENCES "public"."supplier_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_orders" ADD CONSTRAINT "supplier_orders_org_id_supplier_id_suppliers_org_id_id_fk" FOREIGN KEY ("org_id","supplier_id") REFERENCES "public"."suppliers"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_org_id_at_sequence_index" ON "audit_entries" USING btree ("org_id","at","sequence") WHERE kind is not null;--> statement-breakpoint
CREATE INDEX "audit_entries_org_id_kind_at_sequence_index" ON "audit_entries" USING btree ("org_id","kind","at","sequence") WHERE kind is not null;--> statement-breakpoint
CREATE INDEX "audit_entries_org_id_employee_id_at_sequence_index" ON "audit_entries" USING btree ("org_id","employee_id","at","sequence") WHERE kind is not null;--> statement-breakpoint
CREATE INDEX "audit_entries_org_id_order_id_index" ON "audit_entries" USING btree ("org_id","order_id") WHERE order_id is not null;--> statement-breakpoint
CREATE INDEX "device_sessions_org_id_employee_id_index" ON "device_sessions" USING btree ("org_id","employee_id");--> statement-breakpoint
CREATE INDEX "session_tokens_org_id_session_id_index" ON "session_tokens" USING btree ("org_id","session_id");--> statement-breakpoint
CREATE INDEX "order_links_org_id_order_id_index" ON "order_links" USING btree ("org_id","order_id");--> statement-breakpoint
CREATE INDEX "clients_org_id_phone_index" ON "clients" USING btree ("org_id","phone") WHERE phone is not null;--> statement-breakpoint
CREATE INDEX "clients_org_id_last_visit_at_id_index" ON "clients" USING btree ("org_id","last_visit_at","id") WHERE last_visit_at is not null;--> statement-breakpoint
CREATE INDEX "vehicles_org_id_client_id_index" ON "vehicles" USING btree ("org_id","client_id");--> statement-breakpoint
CREATE INDEX "vehicles_org_id_plate_index" ON "vehicles" USING btree ("org_id","plate");--> statement-breakpoint
CREATE UNIQUE INDEX "employees_phone_index" ON "employees" USING btree ("phone") WHERE active;--> statement-breakpoint
CREATE UNIQUE INDEX "employees_email_index" ON "employees" USING btree ("email") WHERE active;--> statement-breakpoint
CREATE INDEX "expenses_org_id_date_sequence_index" ON "expenses" USING btree ("org_id","date","sequence");--> statement-breakpoint
CREATE INDEX "fiscal_attempts_follow_up_at_index" ON "fiscal_attempts" USING btree ("follow_up_at") WHERE follow_up_at is not null;--> statement-breakpoint
CREATE INDEX "fiscal_documents_org_id_order_id_index" ON "fiscal_documents" USING btree ("org_id","order_id");--> statement-breakpoint
CREATE INDEX "fiscal_documents_org_id_shift_id_index" ON "fiscal_documents" USING btree ("org_id","shift_id");--> statement-breakpoint
CREATE INDEX "fiscal_documents_org_id_receipt_ref_index" ON "fiscal_documents" USING btree ("org_id","receipt_ref") WHERE receipt_ref is not null;--> statement-breakpoint
CREATE INDEX "fiscal_documents_queue_index" ON "fiscal_documents" USING btree ("org_id","sequence") WHERE status in ('pending', 'failed');--> statement-breakpoint
CREATE UNIQUE INDEX "acknowledgements_org_id_doc_id_employee_id_version_index" ON "acknowledgements" USING btree ("org_id","doc_id","employee_id","version");--> statement-breakpoint
CREATE INDEX "reviews_org_id_created_at_sequence_index" ON "reviews" USING btree ("org_id","created_at","sequence");--> statement-breakpoint
CREATE INDEX "reviews_org_id_rating_index" ON "reviews" USING btree ("org_id","rating");--> statement-breakpoint
CREATE INDEX "winback_campaigns_org_id_created_at_sequence_index" ON "winback_campaigns" USING btree ("org_id","created_at","sequence");--> statement-breakpoint
CREATE INDEX "winback_skips_org_id_campaign_id_index" ON "winback_skips" USING btree ("org_id","campaign_id");--> statement-breakpoint
CREATE INDEX "message_logs_org_id_at_sequence_index" ON "message_logs" USING btree ("org_id","at","sequence");--> statement-breakpoint
CREATE INDEX "message_logs_org_id_status_at_sequence_index" ON "message_logs" USING btree ("org_id","status","at","sequence");--> statement-breakpoint
CREATE INDEX "message_logs_org_id_client_id_at_sequence_index" ON "message_logs" USING btree ("org_id","client_id","at","sequence");--> statement-breakpoint
CREATE INDEX "message_logs_org_id_order_id_index" ON "message_logs" USING btree ("org_id","order_id");--> statement-breakpoint
CREATE INDEX "message_logs_org_id_campaign_id_status_index" ON "message_logs" USING btree ("org_id","campaign_id","status");--> statement-breakpoint
CREATE INDEX "message_logs_org_id_channel_sent_at_index" ON "message_logs" USING btree ("org_id","channel","sent_at");--> statement-breakpoint
CREATE INDEX "message_logs_org_id_template_at_index" ON "message_logs" USING btree ("org_id","template","at");--> statement-breakpoint
CREATE INDEX "telegram_chats_org_id_chat_id_index" ON "telegram_chats" USING btree ("org_id","chat_id");--> statement-breakpoint
CREATE INDEX "notifications_org_id_employee_id_created_at_index" ON "notifications" USING btree ("org_id","employee_id","created_at");--> statement-breakpoint
CREATE INDEX "order_lines_org_id_order_id_index" ON "order_lines" USING btree ("org_id","order_id");--> statement-breakpoint
CREATE INDEX "work_orders_org_id_status_closed_at_index" ON "work_orders" USING btree ("org_id","status","closed_at");--> statement-breakpoint
CREATE INDEX "work_orders_org_id_client_id_index" ON "work_orders" USING btree ("org_id","client_id");--> statement-breakpoint
CREATE INDEX "work_orders_org_id_vehicle_id_index" ON "work_orders" USING btree ("org_id","vehicle_id");--> statement-breakpoint
CREATE INDEX "work_orders_org_id_column_id_index" ON "work_orders" USING btree ("org_id","column_id");--> statement-breakpoint
CREATE INDEX "instalment_plans_org_id_order_id_index" ON "instalment_plans" USING btree ("org_id","order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "instalment_plans_open_index" ON "instalment_plans" USING btree ("org_id","order_id") WHERE status <> 'closed';--> statement-breakpoint
CREATE INDEX "loyalty_entries_org_id_client_id_created_at_sequence_index" ON "loyalty_entries" USING btree ("org_id","client_id","created_at","sequence");--> statement-breakpoint
CREATE INDEX "payments_org_id_order_id_index" ON "payments" USING btree ("org_id","order_id");--> statement-breakpoint
CREATE INDEX "payments_org_id_shift_id_index" ON "payments" USING btree ("org_id","shift_id");--> statement-breakpoint
CREATE INDEX "payments_org_id_date_method_amount_index" ON "payments" USING btree ("org_id","date","method","amount");--> statement-breakpoint
CREATE INDEX "sale_entries_org_id_date_index" ON "sale_entries" USING btree ("org_id","date");--> statement-breakpoint
CREATE INDEX "pay_entries_org_id_employee_id_period_sequence_index" ON "pay_entries" USING btree ("org_id","employee_id","period","sequence");--> statement-breakpoint
CREATE INDEX "pay_entries_org_id_order_id_index" ON "pay_entries" USING btree ("org_id","order_id");--> statement-breakpoint
CREATE INDEX "pay_entries_org_id_date_type_amount_index" ON "pay_entries" USING btree ("org_id","date","type","amount");--> statement-breakpoint
CREATE INDEX "pay_entries_pending_index" ON "pay_entries" USING btree ("org_id","employee_id") WHERE status = 'pending' and reversed_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "pay_entries_base_pay_index" ON "pay_entries" USING btree ("org_id","employee_id","period") WHERE accrual_kind = 'base_pay' and reversed_entry_id is null;--> statement-breakpoint
CREATE INDEX "recommendations_org_id_order_id_index" ON "recommendations" USING btree ("org_id","order_id");--> statement-breakpoint
CREATE INDEX "absences_org_id_end_date_index" ON "absences" USING btree ("org_id","end_date");--> statement-breakpoint
CREATE INDEX "bookings_org_id_start_index" ON "bookings" USING btree ("org_id","start");--> statement-breakpoint
CREATE INDEX "bookings_org_id_order_id_index" ON "bookings" USING btree ("org_id","order_id");--> statement-breakpoint
CREATE INDEX "bookings_org_id_client_id_start_index" ON "bookings" USING btree ("org_id","client_id","start");--> statement-breakpoint
CREATE INDEX "cash_collections_org_id_shift_id_index" ON "cash_collections" USING btree ("org_id","shift_id");--> statement-breakpoint
CREATE UNIQUE INDEX "cash_shifts_open_index" ON "cash_shifts" USING btree ("org_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "items_org_id_barcode_index" ON "items" USING btree ("org_id","barcode") WHERE barcode <> '';--> statement-breakpoint
CREATE INDEX "items_org_id_category_id_index" ON "items" USING btree ("org_id","category_id") WHERE category_id is not null;--> statement-breakpoint
CREATE INDEX "items_low_stock_index" ON "items" USING btree ("org_id","name") WHERE qty < min_qty;--> statement-breakpoint
CREATE INDEX "price_changes_org_id_item_id_at_sequence_index" ON "price_changes" USING btree ("org_id","item_id","at","sequence");--> statement-breakpoint
CREATE INDEX "stock_movements_org_id_item_id_at_sequence_index" ON "stock_movements" USING btree ("org_id","item_id","at","sequence");--> statement-breakpoint
CREATE INDEX "stock_movements_org_id_ref_id_index" ON "stock_movements" USING btree ("org_id","ref_id") WHERE source = 'stocktake';--> statement-breakpoint
CREATE INDEX "stocktake_lines_org_id_stocktake_id_index" ON "stocktake_lines" USING btree ("org_id","stocktake_id");--> statement-breakpoint
CREATE INDEX "stocktake_lines_org_id_item_id_counted_at_index" ON "stocktake_lines" USING btree ("org_id","item_id","counted_at");--> statement-breakpoint
CREATE INDEX "supplier_entries_org_id_supplier_id_sequence_index" ON "supplier_entries" USING btree ("org_id","supplier_id","sequence");--> statement-breakpoint
CREATE INDEX "supplier_entries_org_id_invoice_key_index" ON "supplier_entries" USING btree ("org_id","invoice_key");--> statement-breakpoint
CREATE INDEX "supplier_entries_org_id_supplier_order_id_index" ON "supplier_entries" USING btree ("org_id","supplier_order_id") WHERE supplier_order_id is not null;--> statement-breakpoint
CREATE INDEX "supplier_entries_org_id_type_local_date_index" ON "supplier_entries" USING btree ("org_id","type","local_date");--> statement-breakpoint
CREATE INDEX "supplier_orders_org_id_supplier_id_number_index" ON "supplier_orders" USING btree ("org_id","supplier_id","number");--> statement-breakpoint
CREATE INDEX "supplier_orders_org_id_status_index" ON "supplier_orders" USING btree ("org_id","status");--> statement-breakpoint
CREATE INDEX "row_changes_cursor_index" ON "row_changes" USING btree ("org_id","change_revision","row_id","table_name");--> statement-breakpoint
CREATE INDEX "calls_org_id_started_at_id_index" ON "calls" USING btree ("org_id","started_at","id");