CREATE TABLE "media_quotas" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"quota_megabytes" integer,
	"used_byte_count" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reviews" ADD COLUMN "is_notified" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "media_quotas" ADD CONSTRAINT "media_quotas_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
INSERT INTO media_quotas (org_id, used_byte_count)
SELECT org_id, sum(byte_count + 32768) FROM media_files GROUP BY org_id;
