CREATE TABLE "group_map_tiles" (
	"map_id" uuid NOT NULL,
	"z" smallint NOT NULL,
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"data_offset" integer NOT NULL,
	"compressed_size" integer NOT NULL,
	"is_deflated" boolean NOT NULL,
	CONSTRAINT "group_map_tiles_map_id_z_x_y_pk" PRIMARY KEY("map_id","z","x","y")
);
--> statement-breakpoint
CREATE TABLE "group_maps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL,
	"name" text NOT NULL,
	"attribution" text,
	"min_zoom" smallint NOT NULL,
	"max_zoom" smallint NOT NULL,
	"xyz_bounds" jsonb NOT NULL,
	"tile_size" integer NOT NULL,
	"row_order" text NOT NULL,
	"is_row_order_stated" boolean NOT NULL,
	"size_bytes" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "group_map_tiles" ADD CONSTRAINT "group_map_tiles_map_id_group_maps_id_fk" FOREIGN KEY ("map_id") REFERENCES "public"."group_maps"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_maps" ADD CONSTRAINT "group_maps_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "group_maps_group_id_index" ON "group_maps" USING btree ("group_id");