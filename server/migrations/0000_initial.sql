CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"password_hash" text NOT NULL,
	"table_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	CONSTRAINT "device_tokens_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"user_id" uuid NOT NULL,
	"storage_key" uuid NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"ciphertext" "bytea" NOT NULL,
	CONSTRAINT "files_user_id_storage_key_pk" PRIMARY KEY("user_id","storage_key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"attempt_count" integer NOT NULL,
	CONSTRAINT "reset_codes_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sessions_user_id_session_id_pk" PRIMARY KEY("user_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"table_name" text NOT NULL,
	CONSTRAINT "tombstones_user_id_table_name_id_pk" PRIMARY KEY("user_id","table_name","id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"currency" text NOT NULL,
	"minor_digits" integer NOT NULL,
	"month_start_day" integer NOT NULL,
	"briefing_time" text NOT NULL,
	"biometric_enabled" boolean NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "users_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"title" text NOT NULL,
	"storage_key" text NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"expense_id" uuid,
	"event_id" uuid,
	"timeline_entry_id" uuid,
	CONSTRAINT "attachments_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "vehicle_documents" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"title" text NOT NULL,
	"storage_key" text NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"expiry_date" date,
	CONSTRAINT "vehicle_documents_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "contributions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"goal_id" uuid NOT NULL,
	"date" date NOT NULL,
	"amount_minor" bigint NOT NULL,
	CONSTRAINT "contributions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"budget_minor" bigint NOT NULL,
	CONSTRAINT "events_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"title" text NOT NULL,
	"type" text NOT NULL,
	"due_at" timestamp(3) with time zone,
	"repeat" text NOT NULL,
	"expected_amount_minor" bigint,
	"vehicle_id" uuid,
	"due_mileage" integer,
	"event_id" uuid,
	"status" text NOT NULL,
	"completed_at" timestamp(3) with time zone,
	"push_sent" boolean NOT NULL,
	"series_id" uuid,
	"occurrence_index" integer NOT NULL,
	"anchor_date" date,
	"anchor_time" text,
	"anchor_index" integer NOT NULL,
	"repeat_interval" integer NOT NULL,
	"repeat_count" integer,
	"repeat_until" date,
	"repeat_distance" integer,
	"deadline_date" date,
	"warn_days_before" integer,
	"category_id" uuid,
	"merchant" text,
	"auto_pay" boolean NOT NULL,
	"completed_automatically" boolean NOT NULL,
	"is_income" boolean NOT NULL,
	CONSTRAINT "reminders_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "savings_goals" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"target_minor" bigint NOT NULL,
	"opening_minor" bigint NOT NULL,
	"start_date" date NOT NULL,
	"target_date" date,
	"status" text NOT NULL,
	CONSTRAINT "savings_goals_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "timeline_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"note" text,
	CONSTRAINT "timeline_entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "budgets" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"month" text NOT NULL,
	"category_id" uuid NOT NULL,
	"limit_minor" bigint NOT NULL,
	CONSTRAINT "budgets_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"name" text NOT NULL,
	"icon" text NOT NULL,
	"color" text NOT NULL,
	"is_default" boolean NOT NULL,
	"rollover" boolean NOT NULL,
	CONSTRAINT "categories_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "dismissals" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"month" text NOT NULL,
	"recommendation_key" text NOT NULL,
	CONSTRAINT "dismissals_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"amount_minor" bigint NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"category_id" uuid NOT NULL,
	"merchant" text,
	"note" text,
	"event_id" uuid,
	"vehicle_id" uuid,
	"vehicle_cost_type" text,
	"reminder_id" uuid,
	"import_id" uuid,
	"split_id" uuid,
	"foreign_amount_minor" bigint,
	"foreign_currency" text,
	"exchange_rate" text,
	"fuel_quantity_milli" integer,
	"fuel_unit" text,
	"fuel_fill" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "expenses_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"file_name" text NOT NULL,
	"account_name" text NOT NULL,
	"layout_key" text,
	"layout" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "imports_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "incomes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"amount_minor" bigint NOT NULL,
	"date" date NOT NULL,
	"source" text,
	"note" text,
	"reminder_id" uuid,
	"import_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "incomes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "mileage_logs" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"date" date NOT NULL,
	"reading" integer NOT NULL,
	CONSTRAINT "mileage_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" timestamp(3) with time zone NOT NULL,
	"name" text NOT NULL,
	"registration" text,
	"purchase_date" date,
	"purchase_price_minor" bigint,
	"odometer_unit" text NOT NULL,
	"economy_unit" text,
	"sale_date" date,
	"sale_price_minor" bigint,
	CONSTRAINT "vehicles_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "device_tokens_user_id_synced_at_id_index" ON "device_tokens" USING btree ("user_id","synced_at","id") WHERE "device_tokens"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "tombstones_user_id_table_name_synced_at_id_index" ON "tombstones" USING btree ("user_id","table_name","synced_at","id") WHERE "tombstones"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "users_user_id_synced_at_id_index" ON "users" USING btree ("user_id","synced_at","id") WHERE "users"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "attachments_user_id_synced_at_id_index" ON "attachments" USING btree ("user_id","synced_at","id") WHERE "attachments"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "attachments_user_id_expense_id_index" ON "attachments" USING btree ("user_id","expense_id") WHERE "attachments"."expense_id" is not null;--> statement-breakpoint
CREATE INDEX "attachments_user_id_event_id_index" ON "attachments" USING btree ("user_id","event_id") WHERE "attachments"."event_id" is not null;--> statement-breakpoint
CREATE INDEX "attachments_user_id_timeline_entry_id_index" ON "attachments" USING btree ("user_id","timeline_entry_id") WHERE "attachments"."timeline_entry_id" is not null;--> statement-breakpoint
CREATE INDEX "vehicle_documents_user_id_synced_at_id_index" ON "vehicle_documents" USING btree ("user_id","synced_at","id") WHERE "vehicle_documents"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "vehicle_documents_user_id_vehicle_id_index" ON "vehicle_documents" USING btree ("user_id","vehicle_id") WHERE "vehicle_documents"."vehicle_id" is not null;--> statement-breakpoint
CREATE INDEX "contributions_user_id_synced_at_id_index" ON "contributions" USING btree ("user_id","synced_at","id") WHERE "contributions"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "contributions_user_id_goal_id_index" ON "contributions" USING btree ("user_id","goal_id") WHERE "contributions"."goal_id" is not null;--> statement-breakpoint
CREATE INDEX "events_user_id_synced_at_id_index" ON "events" USING btree ("user_id","synced_at","id") WHERE "events"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "reminders_user_id_synced_at_id_index" ON "reminders" USING btree ("user_id","synced_at","id") WHERE "reminders"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "reminders_user_id_vehicle_id_index" ON "reminders" USING btree ("user_id","vehicle_id") WHERE "reminders"."vehicle_id" is not null;--> statement-breakpoint
CREATE INDEX "reminders_user_id_event_id_index" ON "reminders" USING btree ("user_id","event_id") WHERE "reminders"."event_id" is not null;--> statement-breakpoint
CREATE INDEX "reminders_user_id_series_id_index" ON "reminders" USING btree ("user_id","series_id") WHERE "reminders"."series_id" is not null;--> statement-breakpoint
CREATE INDEX "reminders_user_id_category_id_index" ON "reminders" USING btree ("user_id","category_id") WHERE "reminders"."category_id" is not null;--> statement-breakpoint
CREATE INDEX "savings_goals_user_id_synced_at_id_index" ON "savings_goals" USING btree ("user_id","synced_at","id") WHERE "savings_goals"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "timeline_entries_user_id_synced_at_id_index" ON "timeline_entries" USING btree ("user_id","synced_at","id") WHERE "timeline_entries"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "budgets_user_id_synced_at_id_index" ON "budgets" USING btree ("user_id","synced_at","id") WHERE "budgets"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "budgets_user_id_category_id_index" ON "budgets" USING btree ("user_id","category_id") WHERE "budgets"."category_id" is not null;--> statement-breakpoint
CREATE INDEX "categories_user_id_synced_at_id_index" ON "categories" USING btree ("user_id","synced_at","id") WHERE "categories"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "dismissals_user_id_synced_at_id_index" ON "dismissals" USING btree ("user_id","synced_at","id") WHERE "dismissals"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "expenses_user_id_synced_at_id_index" ON "expenses" USING btree ("user_id","synced_at","id") WHERE "expenses"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "expenses_user_id_category_id_index" ON "expenses" USING btree ("user_id","category_id") WHERE "expenses"."category_id" is not null;--> statement-breakpoint
CREATE INDEX "expenses_user_id_event_id_index" ON "expenses" USING btree ("user_id","event_id") WHERE "expenses"."event_id" is not null;--> statement-breakpoint
CREATE INDEX "expenses_user_id_vehicle_id_index" ON "expenses" USING btree ("user_id","vehicle_id") WHERE "expenses"."vehicle_id" is not null;--> statement-breakpoint
CREATE INDEX "expenses_user_id_reminder_id_index" ON "expenses" USING btree ("user_id","reminder_id") WHERE "expenses"."reminder_id" is not null;--> statement-breakpoint
CREATE INDEX "expenses_user_id_import_id_index" ON "expenses" USING btree ("user_id","import_id") WHERE "expenses"."import_id" is not null;--> statement-breakpoint
CREATE INDEX "imports_user_id_synced_at_id_index" ON "imports" USING btree ("user_id","synced_at","id") WHERE "imports"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "incomes_user_id_synced_at_id_index" ON "incomes" USING btree ("user_id","synced_at","id") WHERE "incomes"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "incomes_user_id_reminder_id_index" ON "incomes" USING btree ("user_id","reminder_id") WHERE "incomes"."reminder_id" is not null;--> statement-breakpoint
CREATE INDEX "incomes_user_id_import_id_index" ON "incomes" USING btree ("user_id","import_id") WHERE "incomes"."import_id" is not null;--> statement-breakpoint
CREATE INDEX "mileage_logs_user_id_synced_at_id_index" ON "mileage_logs" USING btree ("user_id","synced_at","id") WHERE "mileage_logs"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "mileage_logs_user_id_vehicle_id_index" ON "mileage_logs" USING btree ("user_id","vehicle_id") WHERE "mileage_logs"."vehicle_id" is not null;--> statement-breakpoint
CREATE INDEX "vehicles_user_id_synced_at_id_index" ON "vehicles" USING btree ("user_id","synced_at","id") WHERE "vehicles"."synced_at" is not null;