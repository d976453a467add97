CREATE SEQUENCE "public"."claim_number_sequence" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"password_hash" text,
	"language" text NOT NULL,
	"is_claim_alert_enabled" boolean DEFAULT true NOT NULL,
	"is_roadside_alert_enabled" boolean DEFAULT true NOT NULL,
	"is_quote_alert_enabled" boolean DEFAULT true NOT NULL,
	"is_inbox_alert_enabled" boolean DEFAULT true NOT NULL,
	"notification_sequence" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "access_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"request_id" uuid NOT NULL,
	"language" text NOT NULL,
	"code_hmac" text,
	"attempt_count" integer NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	CONSTRAINT "one_time_codes_email_purpose_pk" PRIMARY KEY("email","purpose"),
	CONSTRAINT "one_time_codes_requestId_unique" UNIQUE("request_id")
);
--> statement-breakpoint
CREATE TABLE "claim_documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "claim_documents_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"claim_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"name" text,
	"status" text NOT NULL,
	"photo_id" uuid,
	"retake_reason" text,
	"staff_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "claim_documents_one_per_photo" UNIQUE("photo_id")
);
--> statement-breakpoint
CREATE TABLE "claim_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "claim_messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"claim_id" uuid NOT NULL,
	"staff_id" uuid,
	"body" text NOT NULL,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "claim_notes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "claim_notes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"claim_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "claim_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "claim_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"claim_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"note" text,
	"workshop_id" uuid,
	"repair_eta" date,
	"staff_id" uuid
);
--> statement-breakpoint
CREATE TABLE "claim_photos" (
	"claim_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"prompt" text NOT NULL,
	"sort_index" integer NOT NULL,
	CONSTRAINT "claim_photos_claim_id_photo_id_pk" PRIMARY KEY("claim_id","photo_id")
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY NOT NULL,
	"claim_number" text NOT NULL,
	"request_hash" text NOT NULL,
	"user_id" uuid,
	"claimant_name" text NOT NULL,
	"claimant_email" text NOT NULL,
	"claimant_phone" text NOT NULL,
	"policy_id" uuid NOT NULL,
	"policy_number" text NOT NULL,
	"plate" text NOT NULL,
	"coverage" text NOT NULL,
	"sum_insured" numeric(14, 2) NOT NULL,
	"deductible" numeric(14, 2) NOT NULL,
	"extensions" text[] NOT NULL,
	"incident_at" timestamp (3) with time zone NOT NULL,
	"incident_time_zone" text NOT NULL,
	"incident_date" date NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"landmark" text,
	"type" text NOT NULL,
	"description" text NOT NULL,
	"has_injuries" boolean,
	"is_drivable" boolean,
	"other_party_name" text,
	"other_party_phone" text,
	"other_party_plate" text,
	"other_party_insurer" text,
	"is_late_notice" boolean DEFAULT false NOT NULL,
	"via_app" boolean DEFAULT true NOT NULL,
	"status" text NOT NULL,
	"survey_slot_id" uuid,
	"workshop_id" uuid,
	"repair_eta" date,
	"approved_amount" numeric(14, 2),
	"version" integer DEFAULT 0 NOT NULL,
	"next_action" text DEFAULT 'none' NOT NULL,
	"next_actor" text DEFAULT 'none' NOT NULL,
	"waiting_since" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(' ' || claim_number || ' ' || plate || ' ' || claimant_name)) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "claims_claimNumber_unique" UNIQUE("claim_number")
);
--> statement-breakpoint
CREATE TABLE "content_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"image_id" uuid,
	"published_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone,
	"event_date" date,
	"city" text,
	"venue" text,
	"is_announced" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "content_items_event_has_date" CHECK (("content_items"."kind" = 'event') = ("content_items"."event_date" is not null))
);
--> statement-breakpoint
CREATE TABLE "inbox_states" (
	"user_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"read_at" timestamp (3) with time zone,
	"is_deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "inbox_states_user_id_message_id_pk" PRIMARY KEY("user_id","message_id")
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "friend_groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"invite_code" text NOT NULL,
	"invite_expires_at" timestamp (3) with time zone NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "friend_groups_inviteCode_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"share_until" timestamp (3) with time zone,
	"sharing_token_hash" text,
	"last_lat" double precision,
	"last_lng" double precision,
	"last_at" timestamp (3) with time zone,
	CONSTRAINT "memberships_group_id_user_id_pk" PRIMARY KEY("group_id","user_id"),
	CONSTRAINT "memberships_position_requires_sharing" CHECK ("memberships"."share_until" is not null or "memberships"."last_lat" is null)
);
--> statement-breakpoint
CREATE TABLE "insurer_locations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"phone" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"sequence" integer NOT NULL,
	"kind" text NOT NULL,
	"target_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"is_silent" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_userId_sequence_unique" UNIQUE NULLS NOT DISTINCT("user_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"purpose" text,
	"expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" text PRIMARY KEY NOT NULL,
	"category" text NOT NULL,
	"name" text NOT NULL,
	"address" text,
	"phone" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "replaced_seed_places" (
	"id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "policies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"policy_number" text NOT NULL,
	"holder_name" text NOT NULL,
	"plate" text NOT NULL,
	"user_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(' ' || policy_number || ' ' || holder_name || ' ' || plate)) STORED NOT NULL,
	CONSTRAINT "policies_policyNumber_unique" UNIQUE("policy_number")
);
--> statement-breakpoint
CREATE TABLE "policy_periods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"policy_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"coverage" text NOT NULL,
	"sum_insured" numeric(14, 2) NOT NULL,
	"deductible" numeric(14, 2) NOT NULL,
	"extensions" text[] NOT NULL,
	CONSTRAINT "policy_periods_policyId_startDate_unique" UNIQUE("policy_id","start_date"),
	CONSTRAINT "policy_periods_date_order" CHECK ("policy_periods"."start_date" <= "policy_periods"."end_date")
);
--> statement-breakpoint
CREATE TABLE "quote_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "quote_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"quote_id" uuid NOT NULL,
	"type" text NOT NULL,
	"premium_offer" numeric(14, 2),
	"note" text,
	"at" timestamp (3) with time zone NOT NULL,
	"staff_id" uuid
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"vehicle_id" uuid,
	"plate" text NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"year" integer NOT NULL,
	"driver_name" text NOT NULL,
	"sum_insured" numeric(14, 2) NOT NULL,
	"coverage" text NOT NULL,
	"city" text NOT NULL,
	"phone" text NOT NULL,
	"state" text NOT NULL,
	"premium_offer" numeric(14, 2),
	"staff_note" text,
	"driver_response" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"is_awaiting_staff" boolean GENERATED ALWAYS AS (state in ('sent', 'in_review') or (state = 'offered' and driver_response is not null)) STORED NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(' ' || driver_name || ' ' || plate)) STORED NOT NULL,
	CONSTRAINT "quotes_offer_has_premium" CHECK ("quotes"."state" <> 'offered' or "quotes"."premium_offer" is not null)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "roadside_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "roadside_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"request_id" uuid NOT NULL,
	"type" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"unit_name" text,
	"eta_minutes" integer,
	"reason" text,
	"staff_id" uuid
);
--> statement-breakpoint
CREATE TABLE "roadside_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"driver_name" text NOT NULL,
	"callback_phone" text NOT NULL,
	"vehicle_id" uuid,
	"vehicle_plate" text NOT NULL,
	"vehicle_name" text NOT NULL,
	"policy_id" uuid NOT NULL,
	"problem" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_meters" double precision,
	"note" text,
	"state" text NOT NULL,
	"unit_name" text,
	"eta_minutes" integer,
	"eta_at" timestamp (3) with time zone,
	"cancel_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(' ' || driver_name || ' ' || vehicle_plate || ' ' || callback_phone || ' ' || replace(callback_phone, '+62', '0'))) STORED
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"staff_id" uuid NOT NULL,
	"operation_id" text NOT NULL,
	"path" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"password_hash" text NOT NULL,
	"disabled_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "staff_accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "survey_slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"location_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"capacity" integer NOT NULL,
	"booked" integer DEFAULT 0 NOT NULL,
	"is_cancelled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "survey_slots_locationId_start_unique" UNIQUE("location_id","start"),
	CONSTRAINT "survey_slots_booked_range" CHECK ("survey_slots"."booked" between 0 and "survey_slots"."capacity")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"version" bigint NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"category" text NOT NULL,
	"date" date NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"currency" text DEFAULT 'IDR' NOT NULL,
	"odometer_km" integer,
	"liters" numeric(7, 3),
	"full_tank" boolean,
	"is_previous_fill_missed" boolean DEFAULT false NOT NULL,
	"is_second_fuel" boolean DEFAULT false NOT NULL,
	"note" text,
	"receipt_photo_id" uuid,
	"import_id" uuid,
	"entered_at" bigint,
	CONSTRAINT "expenses_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "expenses_amount_range" CHECK ("expenses"."amount" > 0 and "expenses"."amount" <= 1000000000)
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"version" bigint NOT NULL,
	"vehicle_id" uuid,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"due_date" date NOT NULL,
	"notice_days" integer[] NOT NULL,
	"repeat_months" integer,
	"anchor_day" integer NOT NULL,
	"policy_id" uuid,
	CONSTRAINT "reminders_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "reminders_policy_id_is_id" CHECK ("reminders"."policy_id" = "reminders"."id")
);
--> statement-breakpoint
CREATE TABLE "sync_versions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"version" bigint NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "tombstones_user_id_kind_id_pk" PRIMARY KEY("user_id","kind","id")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"year" integer NOT NULL,
	"odometer_km" integer NOT NULL,
	"is_active" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "vehicles_plate_per_user" UNIQUE("user_id","plate")
);
--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_documents" ADD CONSTRAINT "claim_documents_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_documents" ADD CONSTRAINT "claim_documents_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_documents" ADD CONSTRAINT "claim_documents_staff_id_staff_accounts_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_messages" ADD CONSTRAINT "claim_messages_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_messages" ADD CONSTRAINT "claim_messages_staff_id_staff_accounts_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_notes" ADD CONSTRAINT "claim_notes_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_notes" ADD CONSTRAINT "claim_notes_staff_id_staff_accounts_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_events" ADD CONSTRAINT "claim_events_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_events" ADD CONSTRAINT "claim_events_workshop_id_insurer_locations_id_fk" FOREIGN KEY ("workshop_id") REFERENCES "public"."insurer_locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_events" ADD CONSTRAINT "claim_events_staff_id_staff_accounts_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_photos" ADD CONSTRAINT "claim_photos_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_photos" ADD CONSTRAINT "claim_photos_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_survey_slot_id_survey_slots_id_fk" FOREIGN KEY ("survey_slot_id") REFERENCES "public"."survey_slots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_workshop_id_insurer_locations_id_fk" FOREIGN KEY ("workshop_id") REFERENCES "public"."insurer_locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_items" ADD CONSTRAINT "content_items_image_id_photos_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_states" ADD CONSTRAINT "inbox_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_states" ADD CONSTRAINT "inbox_states_message_id_content_items_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."content_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friend_groups" ADD CONSTRAINT "friend_groups_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_group_id_friend_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."friend_groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_sharing_token_hash_access_tokens_token_hash_fk" FOREIGN KEY ("sharing_token_hash") REFERENCES "public"."access_tokens"("token_hash") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "policies" ADD CONSTRAINT "policies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "policy_periods" ADD CONSTRAINT "policy_periods_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_events" ADD CONSTRAINT "quote_events_quote_id_quotes_id_fk" FOREIGN KEY ("quote_id") REFERENCES "public"."quotes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_events" ADD CONSTRAINT "quote_events_staff_id_staff_accounts_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roadside_events" ADD CONSTRAINT "roadside_events_request_id_roadside_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."roadside_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roadside_events" ADD CONSTRAINT "roadside_events_staff_id_staff_accounts_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roadside_requests" ADD CONSTRAINT "roadside_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roadside_requests" ADD CONSTRAINT "roadside_requests_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roadside_requests" ADD CONSTRAINT "roadside_requests_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_staff_id_staff_accounts_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_staff_id_staff_accounts_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_slots" ADD CONSTRAINT "survey_slots_location_id_insurer_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."insurer_locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_versions" ADD CONSTRAINT "sync_versions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_tokens_user_id_index" ON "access_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "claim_documents_claim_id_index" ON "claim_documents" USING btree ("claim_id");--> statement-breakpoint
CREATE INDEX "claim_messages_claim_id_sequence_index" ON "claim_messages" USING btree ("claim_id","sequence");--> statement-breakpoint
CREATE INDEX "claim_messages_unread_by_staff_index" ON "claim_messages" USING btree ("claim_id") WHERE "claim_messages"."read_at" is null and "claim_messages"."staff_id" is null;--> statement-breakpoint
CREATE INDEX "claim_notes_claim_id_index" ON "claim_notes" USING btree ("claim_id");--> statement-breakpoint
CREATE INDEX "claim_events_claim_id_index" ON "claim_events" USING btree ("claim_id");--> statement-breakpoint
CREATE INDEX "claim_photos_photo_id_index" ON "claim_photos" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "claims_user_id_created_at_id_index" ON "claims" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "claims_survey_slot_id_index" ON "claims" USING btree ("survey_slot_id");--> statement-breakpoint
CREATE INDEX "claims_policy_id_incident_date_index" ON "claims" USING btree ("policy_id","incident_date");--> statement-breakpoint
CREATE INDEX "claims_waiting_since_id_index" ON "claims" USING btree ("waiting_since","id");--> statement-breakpoint
CREATE INDEX "claims_status_waiting_since_id_index" ON "claims" USING btree ("status","waiting_since","id");--> statement-breakpoint
CREATE INDEX "claims_next_actor_waiting_since_id_index" ON "claims" USING btree ("next_actor","waiting_since","id");--> statement-breakpoint
CREATE INDEX "claims_next_actor_status_index" ON "claims" USING btree ("next_actor","status");--> statement-breakpoint
CREATE INDEX "claims_open_queue_index" ON "claims" USING btree ("waiting_since","id") WHERE "claims"."status" <> 'closed';--> statement-breakpoint
CREATE INDEX "claims_search_index" ON "claims" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "content_items_kind_published_at_id_index" ON "content_items" USING btree ("kind","published_at","id");--> statement-breakpoint
CREATE INDEX "content_items_event_date_id_index" ON "content_items" USING btree ("event_date","id");--> statement-breakpoint
CREATE INDEX "content_items_created_at_id_index" ON "content_items" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "content_items_image_id_index" ON "content_items" USING btree ("image_id");--> statement-breakpoint
CREATE INDEX "content_items_title_index" ON "content_items" USING gin ("title" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "inbox_states_message_id_index" ON "inbox_states" USING btree ("message_id");--> statement-breakpoint
CREATE INDEX "feedback_user_id_index" ON "feedback" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "feedback_created_at_id_index" ON "feedback" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "feedback_search_index" ON "feedback" USING gin (("subject" || ' ' || "text") gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "friend_groups_owner_id_index" ON "friend_groups" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_sharing_token_hash_index" ON "memberships" USING btree ("sharing_token_hash");--> statement-breakpoint
CREATE INDEX "memberships_share_until_index" ON "memberships" USING btree ("share_until") WHERE "memberships"."share_until" is not null;--> statement-breakpoint
CREATE INDEX "photos_user_id_index" ON "photos" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "photos_expires_at_index" ON "photos" USING btree ("expires_at") WHERE "photos"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "places_category_lat_lng_index" ON "places" USING btree ("category","lat","lng");--> statement-breakpoint
CREATE INDEX "places_name_index" ON "places" USING gin ("name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "policies_user_id_index" ON "policies" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "policies_plate_index" ON "policies" USING btree ("plate");--> statement-breakpoint
CREATE INDEX "policies_created_at_id_index" ON "policies" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "policies_search_text_index" ON "policies" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "quote_events_quote_id_index" ON "quote_events" USING btree ("quote_id");--> statement-breakpoint
CREATE INDEX "quotes_user_id_created_at_id_index" ON "quotes" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "quotes_vehicle_id_index" ON "quotes" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "quotes_created_at_id_index" ON "quotes" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "quotes_state_created_at_id_index" ON "quotes" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "quotes_is_awaiting_staff_created_at_id_index" ON "quotes" USING btree ("is_awaiting_staff","created_at","id");--> statement-breakpoint
CREATE INDEX "quotes_search_text_index" ON "quotes" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "roadside_events_request_id_index" ON "roadside_events" USING btree ("request_id");--> statement-breakpoint
CREATE UNIQUE INDEX "roadside_requests_one_open_per_user" ON "roadside_requests" USING btree ("user_id") WHERE "roadside_requests"."state" not in ('done', 'cancelled');--> statement-breakpoint
CREATE INDEX "roadside_requests_open_queue" ON "roadside_requests" USING btree ("created_at","id") WHERE "roadside_requests"."state" not in ('done', 'cancelled');--> statement-breakpoint
CREATE INDEX "roadside_requests_created_at_id_index" ON "roadside_requests" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "roadside_requests_user_id_created_at_id_index" ON "roadside_requests" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "roadside_requests_vehicle_id_index" ON "roadside_requests" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "roadside_requests_search_text_index" ON "roadside_requests" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "staff_sessions_staff_id_index" ON "staff_sessions" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "survey_slots_start_index" ON "survey_slots" USING btree ("start");--> statement-breakpoint
CREATE INDEX "expenses_user_id_version_index" ON "expenses" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "expenses_vehicle_id_index" ON "expenses" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "expenses_receipt_photo_id_index" ON "expenses" USING btree ("receipt_photo_id") WHERE "expenses"."receipt_photo_id" is not null;--> statement-breakpoint
CREATE INDEX "reminders_user_id_version_index" ON "reminders" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "reminders_vehicle_id_index" ON "reminders" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "reminders_policy_id_index" ON "reminders" USING btree ("policy_id") WHERE "reminders"."policy_id" is not null;--> statement-breakpoint
CREATE INDEX "tombstones_user_id_version_index" ON "tombstones" USING btree ("user_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_one_active_per_user" ON "vehicles" USING btree ("user_id") WHERE "vehicles"."is_active";