CREATE TYPE "public"."task_frequency" AS ENUM('every', 'weekly', 'monthly', 'pet', 'baby');--> statement-breakpoint
CREATE TYPE "public"."cleaning_status" AS ENUM('pending', 'accepted', 'proposed', 'in_progress', 'done', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."property_kind" AS ENUM('rental', 'home', 'office');--> statement-breakpoint
CREATE TYPE "public"."recruit_reply_status" AS ENUM('interested', 'hired', 'declined');--> statement-breakpoint
CREATE TYPE "public"."recruit_request_status" AS ENUM('open', 'filled', 'closed');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('owner', 'manager', 'cleaner');--> statement-breakpoint
CREATE TYPE "public"."member_status" AS ENUM('invited', 'active', 'removed');--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"subject" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"name" text,
	"role" text,
	"language" text NOT NULL,
	"email" text,
	"completed_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "billed_months" (
	"month" date PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"number" integer PRIMARY KEY NOT NULL,
	"organisation_id" uuid,
	"organisation_name" text NOT NULL,
	"month" date NOT NULL,
	"properties" integer NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"paid_at" timestamp (3) with time zone,
	CONSTRAINT "invoices_organisationId_month_unique" UNIQUE("organisation_id","month")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"source_id" uuid NOT NULL,
	"external_uid" text NOT NULL,
	"kind" text NOT NULL,
	"range" boolean NOT NULL,
	"state" text NOT NULL,
	"check_in" date NOT NULL,
	"listed_from" date NOT NULL,
	"check_out" date NOT NULL,
	"check_in_time" text,
	"check_out_time" text,
	"guests" integer,
	"pet" boolean NOT NULL,
	"baby" boolean NOT NULL,
	"reservation_code" text,
	"guests_by_hand" integer,
	"pet_by_hand" boolean,
	"baby_by_hand" boolean,
	"cleaning_by_hand" boolean,
	"echo" boolean NOT NULL,
	"uncovered_at" timestamp (3) with time zone,
	"turnovers" jsonb NOT NULL,
	"cut_short_on" date,
	"cleaning_id" uuid,
	CONSTRAINT "bookings_end_after_start" CHECK (check_out >= check_in)
);
--> statement-breakpoint
CREATE TABLE "calendar_questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"organisation_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"source_id" uuid NOT NULL,
	"booking_id" uuid,
	"kind" text NOT NULL,
	"day" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_sources" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"organisation_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"link" text,
	"host" text,
	"fingerprint" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"poll_minute" integer NOT NULL,
	"next_poll_at" timestamp (3) with time zone NOT NULL,
	"retry_at" timestamp (3) with time zone,
	"last_fetch_at" timestamp (3) with time zone,
	"last_sync_at" timestamp (3) with time zone,
	"digest" text,
	"unreadable" integer DEFAULT 0 NOT NULL,
	"last_error" text,
	"failing_since" timestamp (3) with time zone,
	"failure_told" boolean DEFAULT false NOT NULL,
	"emptiness" text,
	CONSTRAINT "calendar_sources_each_once" UNIQUE("organisation_id","fingerprint"),
	CONSTRAINT "calendar_sources_feed_has_link" CHECK ((kind = 'ical') = (link is not null and host is not null))
);
--> statement-breakpoint
CREATE TABLE "host_leases" (
	"host" text PRIMARY KEY NOT NULL,
	"until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"thread_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"id" uuid NOT NULL,
	"sender_id" uuid,
	"text" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "chat_messages_thread_id_sequence_pk" PRIMARY KEY("thread_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "thread_reads" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	CONSTRAINT "thread_reads_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"organisation_id" uuid NOT NULL,
	"cleaner_user_id" uuid,
	"membership_id" uuid,
	"manager_id" uuid,
	"property_id" uuid,
	"request_message" text DEFAULT '' NOT NULL,
	"cleaner_left" boolean DEFAULT false NOT NULL,
	"closed" boolean DEFAULT false NOT NULL,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"active_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checklist_rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"kind" text,
	"number" integer,
	"name" text,
	"position" integer NOT NULL,
	CONSTRAINT "checklist_rooms_named" CHECK (kind is not null or name is not null)
);
--> statement-breakpoint
CREATE TABLE "checklist_tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"library_key" text,
	"title" text,
	"frequency" "task_frequency" NOT NULL,
	"photo_required" boolean NOT NULL,
	"last_done_at" timestamp (3) with time zone,
	"position" integer NOT NULL,
	CONSTRAINT "checklist_tasks_titled" CHECK (library_key is not null or title is not null)
);
--> statement-breakpoint
CREATE TABLE "skipped_library_tasks" (
	"property_id" uuid NOT NULL,
	"library_key" text NOT NULL,
	CONSTRAINT "skipped_library_tasks_property_id_library_key_pk" PRIMARY KEY("property_id","library_key")
);
--> statement-breakpoint
CREATE TABLE "cleaning_history" (
	"cleaning_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "cleaning_history_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"cleaner_id" uuid,
	"details" jsonb,
	CONSTRAINT "cleaning_history_cleaning_id_sequence_pk" PRIMARY KEY("cleaning_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "cleanings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"organisation_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"origin" text NOT NULL,
	"status" "cleaning_status" NOT NULL,
	"version" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"scheduled_start" timestamp (3) with time zone NOT NULL,
	"day" date NOT NULL,
	"duration_min" integer NOT NULL,
	"moved_from" timestamp (3) with time zone,
	"checkout_day" date,
	"checkout_at" timestamp (3) with time zone,
	"window_end" timestamp (3) with time zone NOT NULL,
	"next_arrival" timestamp (3) with time zone,
	"next_guests" integer,
	"stay_start_day" date,
	"reservation_code" text,
	"series_id" uuid,
	"series_day" date,
	"series_offer" boolean NOT NULL,
	"guests" integer NOT NULL,
	"guests_estimated" boolean NOT NULL,
	"pet" boolean NOT NULL,
	"baby" boolean NOT NULL,
	"note" text NOT NULL,
	"extra_tasks" jsonb NOT NULL,
	"set_by_hand" text[] NOT NULL,
	"cleaner_id" uuid,
	"self_assigned" boolean NOT NULL,
	"declined_by" uuid[] NOT NULL,
	"seen_at" timestamp (3) with time zone,
	"remind_at" timestamp (3) with time zone,
	"answer_by" timestamp (3) with time zone,
	"proposed_start" timestamp (3) with time zone,
	"proposal_note" text NOT NULL,
	"proposed_at" timestamp (3) with time zone,
	"proposed_from" text,
	"alarms_rung" text[] NOT NULL,
	"due_at" timestamp (3) with time zone,
	"cancel_reason" text,
	"check_in_at" timestamp (3) with time zone,
	"check_in_lat" double precision,
	"check_in_lng" double precision,
	"check_in_distance_m" double precision,
	"check_in_place" text,
	"check_in_received_at" timestamp (3) with time zone,
	"finished_at" timestamp (3) with time zone,
	"finish_received_at" timestamp (3) with time zone,
	"condition_score" integer,
	"incomplete" boolean NOT NULL,
	CONSTRAINT "cleanings_proposed_has_start" CHECK ((status = 'proposed') = (proposed_start is not null)),
	CONSTRAINT "cleanings_started_has_check_in" CHECK ((status in ('in_progress', 'done')) = (check_in_at is not null)),
	CONSTRAINT "cleanings_done_has_finish" CHECK ((status = 'done') = (finished_at is not null)),
	CONSTRAINT "cleanings_cancelled_has_reason" CHECK ((status = 'cancelled') = (cancel_reason is not null)),
	CONSTRAINT "cleanings_score_of_five" CHECK (condition_score between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "days_off" (
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	CONSTRAINT "days_off_user_id_day_pk" PRIMARY KEY("user_id","day")
);
--> statement-breakpoint
CREATE TABLE "offer_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"versions" jsonb NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "code_log" (
	"property_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "code_log_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"membership_id" uuid NOT NULL,
	"fingerprint" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "code_log_property_id_sequence_pk" PRIMARY KEY("property_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "entry_codes" (
	"property_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_code" text NOT NULL,
	"fingerprint" text NOT NULL,
	"set_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "issues" (
	"cleaning_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"organisation_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"cleaner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"note" text NOT NULL,
	"media_id" uuid,
	"late" boolean NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "issues_cleaning_id_id_pk" PRIMARY KEY("cleaning_id","id")
);
--> statement-breakpoint
CREATE TABLE "job_actions" (
	"cleaning_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "job_actions_cleaning_id_id_pk" PRIMARY KEY("cleaning_id","id")
);
--> statement-breakpoint
CREATE TABLE "job_runs" (
	"cleaning_id" uuid PRIMARY KEY NOT NULL,
	"tasks" jsonb NOT NULL,
	"done_task_ids" uuid[] DEFAULT '{}' NOT NULL,
	"score" integer,
	"awaited_media_ids" uuid[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "job_runs_score_of_five" CHECK (score between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "late_work" (
	"cleaning_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "late_work_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"cleaner_id" uuid NOT NULL,
	"work" jsonb NOT NULL,
	"done_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "late_work_cleaning_id_sequence_pk" PRIMARY KEY("cleaning_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"organisation_id" uuid NOT NULL,
	"vendor" text NOT NULL,
	"keys" text NOT NULL,
	"poll_minute" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"next_read_at" timestamp (3) with time zone NOT NULL,
	"retry_at" timestamp (3) with time zone,
	"lease_id" uuid,
	"leased_until" timestamp (3) with time zone,
	"last_sync_at" timestamp (3) with time zone NOT NULL,
	"last_error" text
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"connection_id" uuid NOT NULL,
	"organisation_id" uuid NOT NULL,
	"vendor" text NOT NULL,
	"external_id" text NOT NULL,
	"name" text NOT NULL,
	"details" jsonb,
	"gone" boolean DEFAULT false NOT NULL,
	"source_id" uuid,
	CONSTRAINT "listings_one_a_source" UNIQUE("source_id"),
	CONSTRAINT "listings_each_once" UNIQUE("organisation_id","vendor","external_id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"cleaning_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"cleaner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"step" text NOT NULL,
	"task_id" uuid,
	"late" boolean NOT NULL,
	"server_timestamp" timestamp (3) with time zone NOT NULL,
	"folder" text NOT NULL,
	"content_type" text NOT NULL,
	"bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"thumbnail_bytes" integer,
	CONSTRAINT "media_cleaning_id_id_pk" PRIMARY KEY("cleaning_id","id"),
	CONSTRAINT "media_of_a_task_names_it" CHECK ((step = 'task') = (task_id is not null))
);
--> statement-breakpoint
CREATE TABLE "notice_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"channels" jsonb NOT NULL,
	"quiet_for_all" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notices_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"organisation_id" uuid,
	"organisation_name" text,
	"person_id" uuid,
	"subjects" jsonb NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone,
	"gathering_id" uuid
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"channel" text NOT NULL,
	"user_id" uuid,
	"notice_ids" uuid[] DEFAULT '{}' NOT NULL,
	"invitation_id" uuid,
	"attempts" integer DEFAULT 0 NOT NULL,
	"failed" boolean DEFAULT false NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "outbox_one_addressee" CHECK (num_nonnulls(user_id, invitation_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "street_addresses" (
	"cell" integer NOT NULL,
	"street_key" text NOT NULL,
	"number_key" text NOT NULL,
	"town" text NOT NULL,
	"postcode" text NOT NULL,
	"street" text NOT NULL,
	"number" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "street_addresses_once" PRIMARY KEY("cell","street_key","number_key","town","postcode")
);
--> statement-breakpoint
CREATE TABLE "street_phrases" (
	"cell" integer NOT NULL,
	"phrase" text NOT NULL,
	"street_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "key_check" (
	"signature" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "write_receipts" (
	"key" text PRIMARY KEY NOT NULL,
	"reply" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "backup_cleaners" (
	"property_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"rank" integer NOT NULL,
	CONSTRAINT "backup_cleaners_property_id_membership_id_pk" PRIMARY KEY("property_id","membership_id")
);
--> statement-breakpoint
CREATE TABLE "manager_scopes" (
	"membership_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	CONSTRAINT "manager_scopes_membership_id_property_id_pk" PRIMARY KEY("membership_id","property_id")
);
--> statement-breakpoint
CREATE TABLE "properties" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"organisation_id" uuid NOT NULL,
	"kind" "property_kind" NOT NULL,
	"name" text NOT NULL,
	"client_name" text DEFAULT '' NOT NULL,
	"cleaner_notes" text DEFAULT '' NOT NULL,
	"street" text NOT NULL,
	"town" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"position_exact" boolean NOT NULL,
	"time_zone" text NOT NULL,
	"bedrooms" integer NOT NULL,
	"bathrooms" integer NOT NULL,
	"max_guests" integer NOT NULL,
	"pets_allowed" boolean NOT NULL,
	"checkout_time" text NOT NULL,
	"check_in_time" text NOT NULL,
	"duration_min" integer NOT NULL,
	"default_cleaner_id" uuid,
	"default_self_chosen" boolean DEFAULT false NOT NULL,
	"search_key" text DEFAULT '' NOT NULL,
	"sort_key" text DEFAULT '' NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cleaner_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"town" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_km" integer NOT NULL,
	"languages" text[] NOT NULL,
	"experience" text,
	"photo" jsonb,
	"listed" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recruit_replies" (
	"request_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"thread_id" uuid NOT NULL,
	"status" "recruit_reply_status" DEFAULT 'interested' NOT NULL,
	CONSTRAINT "recruit_replies_request_id_user_id_pk" PRIMARY KEY("request_id","user_id"),
	CONSTRAINT "recruit_replies_threadId_unique" UNIQUE("thread_id")
);
--> statement-breakpoint
CREATE TABLE "recruit_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_km" integer NOT NULL,
	"message" text NOT NULL,
	"status" "recruit_request_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "series" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"recurrence" jsonb NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date,
	"time" text NOT NULL,
	"duration_min" integer NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"planned_through" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "restocks" (
	"cleaning_id" uuid NOT NULL,
	"supply_id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"usual" text,
	"name" text DEFAULT '' NOT NULL,
	"unit" text DEFAULT '' NOT NULL,
	"quantity" numeric NOT NULL,
	"deducted" numeric NOT NULL,
	CONSTRAINT "restocks_cleaning_id_supply_id_pk" PRIMARY KEY("cleaning_id","supply_id")
);
--> statement-breakpoint
CREATE TABLE "supplies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"organisation_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "supplies_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"usual" text,
	"name" text DEFAULT '' NOT NULL,
	"unit" text DEFAULT '' NOT NULL,
	"stock" numeric,
	"per_guest" numeric NOT NULL,
	"alert_threshold" numeric NOT NULL,
	"alerted_at" timestamp (3) with time zone,
	"runs_out_in" integer,
	CONSTRAINT "supplies_stock_not_negative" CHECK (stock >= 0)
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"organisation_id" uuid NOT NULL,
	"user_id" uuid,
	"role" "member_role" NOT NULL,
	"status" "member_status" NOT NULL,
	"invited_phone" text,
	"invited_name" text,
	"invited_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_active_has_user" CHECK (status <> 'active' or user_id is not null)
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"founder_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "organisations_one_a_founder" UNIQUE("founder_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_organisation_id_organisations_id_fk" FOREIGN KEY ("organisation_id") REFERENCES "public"."organisations"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_source_id_calendar_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."calendar_sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_cleaning_id_cleanings_id_fk" FOREIGN KEY ("cleaning_id") REFERENCES "public"."cleanings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_questions" ADD CONSTRAINT "calendar_questions_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_questions" ADD CONSTRAINT "calendar_questions_source_id_calendar_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."calendar_sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_questions" ADD CONSTRAINT "calendar_questions_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_sources" ADD CONSTRAINT "calendar_sources_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_organisation_id_organisations_id_fk" FOREIGN KEY ("organisation_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_cleaner_user_id_users_id_fk" FOREIGN KEY ("cleaner_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_manager_id_memberships_id_fk" FOREIGN KEY ("manager_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_rooms" ADD CONSTRAINT "checklist_rooms_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_tasks" ADD CONSTRAINT "checklist_tasks_room_id_checklist_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."checklist_rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skipped_library_tasks" ADD CONSTRAINT "skipped_library_tasks_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cleaning_history" ADD CONSTRAINT "cleaning_history_cleaning_id_cleanings_id_fk" FOREIGN KEY ("cleaning_id") REFERENCES "public"."cleanings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cleanings" ADD CONSTRAINT "cleanings_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cleanings" ADD CONSTRAINT "cleanings_series_id_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."series"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cleanings" ADD CONSTRAINT "cleanings_cleaner_id_memberships_id_fk" FOREIGN KEY ("cleaner_id") REFERENCES "public"."memberships"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "days_off" ADD CONSTRAINT "days_off_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offer_links" ADD CONSTRAINT "offer_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "code_log" ADD CONSTRAINT "code_log_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_codes" ADD CONSTRAINT "entry_codes_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_cleaning_id_cleanings_id_fk" FOREIGN KEY ("cleaning_id") REFERENCES "public"."cleanings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_actions" ADD CONSTRAINT "job_actions_cleaning_id_cleanings_id_fk" FOREIGN KEY ("cleaning_id") REFERENCES "public"."cleanings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_runs" ADD CONSTRAINT "job_runs_cleaning_id_cleanings_id_fk" FOREIGN KEY ("cleaning_id") REFERENCES "public"."cleanings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "late_work" ADD CONSTRAINT "late_work_cleaning_id_cleanings_id_fk" FOREIGN KEY ("cleaning_id") REFERENCES "public"."cleanings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_organisation_id_organisations_id_fk" FOREIGN KEY ("organisation_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_source_id_calendar_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."calendar_sources"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_cleaning_id_cleanings_id_fk" FOREIGN KEY ("cleaning_id") REFERENCES "public"."cleanings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_settings" ADD CONSTRAINT "notice_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_organisation_id_organisations_id_fk" FOREIGN KEY ("organisation_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_invitation_id_memberships_id_fk" FOREIGN KEY ("invitation_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "backup_cleaners" ADD CONSTRAINT "backup_cleaners_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "backup_cleaners" ADD CONSTRAINT "backup_cleaners_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "manager_scopes" ADD CONSTRAINT "manager_scopes_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "manager_scopes" ADD CONSTRAINT "manager_scopes_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "properties" ADD CONSTRAINT "properties_organisation_id_organisations_id_fk" FOREIGN KEY ("organisation_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "properties" ADD CONSTRAINT "properties_default_cleaner_id_memberships_id_fk" FOREIGN KEY ("default_cleaner_id") REFERENCES "public"."memberships"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cleaner_profiles" ADD CONSTRAINT "cleaner_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recruit_replies" ADD CONSTRAINT "recruit_replies_request_id_recruit_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."recruit_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recruit_replies" ADD CONSTRAINT "recruit_replies_user_id_cleaner_profiles_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."cleaner_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recruit_replies" ADD CONSTRAINT "recruit_replies_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recruit_requests" ADD CONSTRAINT "recruit_requests_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "restocks" ADD CONSTRAINT "restocks_cleaning_id_cleanings_id_fk" FOREIGN KEY ("cleaning_id") REFERENCES "public"."cleanings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplies" ADD CONSTRAINT "supplies_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_organisation_id_organisations_id_fk" FOREIGN KEY ("organisation_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "organisations" ADD CONSTRAINT "organisations_founder_id_users_id_fk" FOREIGN KEY ("founder_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "bookings_source_id_check_out_index" ON "bookings" USING btree ("source_id","check_out");--> statement-breakpoint
CREATE INDEX "bookings_cleaning_id_index" ON "bookings" USING btree ("cleaning_id");--> statement-breakpoint
CREATE INDEX "calendar_questions_organisation_id_day_index" ON "calendar_questions" USING btree ("organisation_id","day");--> statement-breakpoint
CREATE INDEX "calendar_questions_property_id_index" ON "calendar_questions" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "calendar_questions_source_id_index" ON "calendar_questions" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "calendar_questions_booking_id_index" ON "calendar_questions" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "calendar_sources_property_id_index" ON "calendar_sources" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "calendar_sources_next_poll_at_index" ON "calendar_sources" USING btree ("next_poll_at");--> statement-breakpoint
CREATE INDEX "calendar_sources_failing" ON "calendar_sources" USING btree ("organisation_id","failing_since") WHERE failing_since is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "chat_messages_once" ON "chat_messages" USING btree ("thread_id","id");--> statement-breakpoint
CREATE INDEX "chat_messages_sender_id_index" ON "chat_messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "thread_reads_user_id_index" ON "thread_reads" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "threads_organisation_id_active_at_index" ON "threads" USING btree ("organisation_id","active_at");--> statement-breakpoint
CREATE INDEX "threads_cleaner_user_id_index" ON "threads" USING btree ("cleaner_user_id");--> statement-breakpoint
CREATE INDEX "threads_membership_id_index" ON "threads" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "threads_manager_id_index" ON "threads" USING btree ("manager_id");--> statement-breakpoint
CREATE INDEX "threads_property_id_index" ON "threads" USING btree ("property_id");--> statement-breakpoint
CREATE UNIQUE INDEX "threads_one_in_a_team" ON "threads" USING btree ("membership_id",coalesce(manager_id, organisation_id)) WHERE property_id is null;--> statement-breakpoint
CREATE INDEX "checklist_rooms_property_id_index" ON "checklist_rooms" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "checklist_tasks_room_id_index" ON "checklist_tasks" USING btree ("room_id");--> statement-breakpoint
CREATE INDEX "cleanings_organisation_id_day_scheduled_start_status_index" ON "cleanings" USING btree ("organisation_id","day","scheduled_start","status");--> statement-breakpoint
CREATE INDEX "cleanings_property_id_scheduled_start_index" ON "cleanings" USING btree ("property_id","scheduled_start");--> statement-breakpoint
CREATE INDEX "cleanings_cleaner_id_day_index" ON "cleanings" USING btree ("cleaner_id","day") WHERE cleaner_id is not null;--> statement-breakpoint
CREATE INDEX "cleanings_due_at_index" ON "cleanings" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "cleanings_under_way" ON "cleanings" USING btree ("cleaner_id") WHERE status = 'in_progress';--> statement-breakpoint
CREATE INDEX "cleanings_series_id_index" ON "cleanings" USING btree ("series_id") WHERE series_id is not null;--> statement-breakpoint
CREATE INDEX "cleanings_unfinished" ON "cleanings" USING btree ("organisation_id","status","answer_by","scheduled_start") WHERE status not in ('done', 'cancelled');--> statement-breakpoint
CREATE UNIQUE INDEX "cleanings_one_a_checkout_day" ON "cleanings" USING btree ("property_id","checkout_day") WHERE status <> 'cancelled' and checkout_day is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "cleanings_one_a_series_day" ON "cleanings" USING btree ("series_id","series_day") WHERE series_id is not null and (cancel_reason is null or cancel_reason = 'organiser');--> statement-breakpoint
CREATE INDEX "offer_links_user_id_index" ON "offer_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "offer_links_expires_at_index" ON "offer_links" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "code_log_membership_id_index" ON "code_log" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "issues_property_id_index" ON "issues" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "issues_organisation_id_reported_at_index" ON "issues" USING btree ("organisation_id","reported_at") WHERE resolved_at is null;--> statement-breakpoint
CREATE INDEX "connections_organisation_id_index" ON "connections" USING btree ("organisation_id");--> statement-breakpoint
CREATE INDEX "connections_next_read_at_index" ON "connections" USING btree ("next_read_at");--> statement-breakpoint
CREATE INDEX "listings_connection_id_index" ON "listings" USING btree ("connection_id");--> statement-breakpoint
CREATE INDEX "notices_user_id_serial_index" ON "notices" USING btree ("user_id","serial");--> statement-breakpoint
CREATE INDEX "notices_unread" ON "notices" USING btree ("user_id","serial") WHERE not read;--> statement-breakpoint
CREATE INDEX "notices_due" ON "notices" USING btree ("user_id","due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "notices_organisation_id_index" ON "notices" USING btree ("organisation_id");--> statement-breakpoint
CREATE INDEX "notices_created_at_index" ON "notices" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "outbox_next_attempt_at_index" ON "outbox" USING btree ("next_attempt_at");--> statement-breakpoint
CREATE INDEX "outbox_user_id_index" ON "outbox" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "outbox_invitation_id_index" ON "outbox" USING btree ("invitation_id");--> statement-breakpoint
CREATE INDEX "street_addresses_by_number" ON "street_addresses" USING btree ("cell","street_key",length(number_key),"number_key");--> statement-breakpoint
CREATE UNIQUE INDEX "street_phrases_once" ON "street_phrases" USING btree ("cell","phrase" text_pattern_ops,"street_key");--> statement-breakpoint
CREATE INDEX "backup_cleaners_membership_id_index" ON "backup_cleaners" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "manager_scopes_property_id_index" ON "manager_scopes" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "properties_organisation_id_sort_key_id_index" ON "properties" USING btree ("organisation_id","sort_key","id");--> statement-breakpoint
CREATE INDEX "properties_default_cleaner_id_index" ON "properties" USING btree ("default_cleaner_id");--> statement-breakpoint
CREATE INDEX "cleaner_profiles_listed" ON "cleaner_profiles" USING btree ("lat","lng","radius_km","user_id") WHERE listed;--> statement-breakpoint
CREATE INDEX "recruit_replies_user_id_index" ON "recruit_replies" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "recruit_requests_property_id_created_at_index" ON "recruit_requests" USING btree ("property_id","created_at");--> statement-breakpoint
CREATE INDEX "recruit_requests_open" ON "recruit_requests" USING btree ("lat","lng") WHERE status = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "recruit_requests_one_open" ON "recruit_requests" USING btree ("property_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "series_property_id_index" ON "series" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "series_planned_through_index" ON "series" USING btree ("planned_through");--> statement-breakpoint
CREATE INDEX "supplies_property_id_index" ON "supplies" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "supplies_organisation_id_index" ON "supplies" USING btree ("organisation_id") WHERE alerted_at is not null;--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_organisation_id_index" ON "memberships" USING btree ("organisation_id");--> statement-breakpoint
CREATE INDEX "memberships_invited_by_index" ON "memberships" USING btree ("invited_by");--> statement-breakpoint
CREATE INDEX "memberships_invited_phone_index" ON "memberships" USING btree ("invited_phone");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_a_user" ON "memberships" USING btree ("organisation_id","user_id") WHERE status = 'active';--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_invitation_a_phone" ON "memberships" USING btree ("invited_phone","organisation_id") WHERE status = 'invited';