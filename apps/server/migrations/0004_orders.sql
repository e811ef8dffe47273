CREATE TABLE "orders" (
	"reference" text PRIMARY KEY NOT NULL,
	"product" text NOT NULL,
	"email" text NOT NULL,
	"price" text NOT NULL,
	"group_id" uuid,
	"month_count" integer,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"confirmed_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "orders_email_index" ON "orders" USING btree ("email");