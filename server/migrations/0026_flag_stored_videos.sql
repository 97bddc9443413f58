ALTER TABLE "media_files" ADD COLUMN "has_metadata" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE media_files SET has_metadata = true WHERE kind = 'video';
