CREATE TABLE "tracker_alarms" (
	"tracker_id" uuid PRIMARY KEY NOT NULL,
	"emergency_id" uuid NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"device_time_ms" double precision
);
--> statement-breakpoint
CREATE TABLE "trackers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"imei" text NOT NULL,
	"group_id" uuid NOT NULL,
	"name" text NOT NULL,
	"icon" text NOT NULL,
	"last_contact_at" timestamp with time zone,
	CONSTRAINT "trackers_imei_unique" UNIQUE("imei")
);
--> statement-breakpoint
ALTER TABLE "tracker_alarms" ADD CONSTRAINT "tracker_alarms_tracker_id_trackers_id_fk" FOREIGN KEY ("tracker_id") REFERENCES "public"."trackers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trackers" ADD CONSTRAINT "trackers_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "trackers_group_id_index" ON "trackers" USING btree ("group_id");