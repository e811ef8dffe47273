CREATE TABLE "member_removals" (
	"user_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"removed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "member_removals_user_id_group_id_pk" PRIMARY KEY("user_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "group_objects" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"object" json NOT NULL,
	"vertex_count" integer NOT NULL,
	"updated_by" text NOT NULL,
	CONSTRAINT "group_objects_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "revision" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "object_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "latest_positions" ADD COLUMN "relayed_by" text;--> statement-breakpoint
ALTER TABLE "positions" ADD COLUMN "relayed_by" text;--> statement-breakpoint
ALTER TABLE "member_removals" ADD CONSTRAINT "member_removals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_removals" ADD CONSTRAINT "member_removals_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_objects" ADD CONSTRAINT "group_objects_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "group_objects_group_id_revision_index" ON "group_objects" USING btree ("group_id","revision");--> statement-breakpoint
CREATE INDEX "positions_group_id_at_entity_id_index" ON "positions" USING btree ("group_id","at","entity_id");