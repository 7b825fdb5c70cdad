CREATE TYPE "public"."attendance_mark" AS ENUM('present', 'late', 'absent', 'excused');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('spam', 'abuse', 'privacy', 'other');--> statement-breakpoint
CREATE TYPE "public"."charge_status" AS ENUM('open', 'paid', 'waived');--> statement-breakpoint
CREATE TYPE "public"."dues_action_kind" AS ENUM('bill', 'rename', 'changeAmount', 'changeDueDate', 'pay', 'undoPayment', 'waive', 'undoWaiver', 'remind');--> statement-breakpoint
CREATE TYPE "public"."event_audience" AS ENUM('everyone', 'parts', 'people');--> statement-breakpoint
CREATE TYPE "public"."event_type" AS ENUM('rehearsal', 'performance');--> statement-breakpoint
CREATE TYPE "public"."rsvp_answer" AS ENUM('yes', 'maybe', 'no');--> statement-breakpoint
CREATE TYPE "public"."file_kind" AS ENUM('score', 'groupPicture', 'avatar', 'postPhoto');--> statement-breakpoint
CREATE TYPE "public"."audition_policy" AS ENUM('none', 'informal', 'required');--> statement-breakpoint
CREATE TYPE "public"."group_level" AS ENUM('beginner', 'intermediate', 'advanced', 'mixed');--> statement-breakpoint
CREATE TYPE "public"."group_type" AS ENUM('orchestra', 'choir', 'ensemble');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('announcement', 'event', 'reminder', 'score', 'alert', 'application', 'decision', 'membership', 'dues', 'post', 'comment');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('member', 'manager');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('active', 'removed');--> statement-breakpoint
CREATE TYPE "public"."application_status" AS ENUM('pending', 'accepted', 'declined', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."notice_kind" AS ENUM('member', 'guest');--> statement-breakpoint
CREATE TYPE "public"."notice_status" AS ENUM('open', 'closed');--> statement-breakpoint
CREATE TYPE "public"."stage_arrangement" AS ENUM('american', 'german', 'concertBand', 'brassBand', 'choir', 'chamber', 'choirAndOrchestra');--> statement-breakpoint
CREATE TYPE "public"."stage_marker_kind" AS ENUM('seat', 'podium', 'piano', 'harp', 'percussion', 'riser', 'text');--> statement-breakpoint
CREATE TYPE "public"."composer_period" AS ENUM('medieval', 'renaissance', 'baroque', 'classical', 'romantic', 'modern', 'contemporary');--> statement-breakpoint
CREATE TYPE "public"."repertoire_status" AS ENUM('considering', 'rehearsing', 'performed');--> statement-breakpoint
CREATE TYPE "public"."work_genre" AS ENUM('orchestral', 'vocal', 'band', 'chamber', 'stage', 'keyboard');--> statement-breakpoint
CREATE TYPE "public"."work_scope" AS ENUM('catalogue', 'group', 'history');--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"hit_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text,
	"display_name" text DEFAULT '' NOT NULL,
	"instrument" text DEFAULT '' NOT NULL,
	"part" text DEFAULT '' NOT NULL,
	"region" text DEFAULT '' NOT NULL,
	"avatar_ref" uuid,
	"is_moderator" boolean DEFAULT false NOT NULL,
	"is_name_public" boolean DEFAULT true NOT NULL,
	"push_token" text,
	"muted_kinds" text[] DEFAULT '{}' NOT NULL,
	"is_mail_enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "annotations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"part_score_id" uuid NOT NULL,
	"page" integer NOT NULL,
	"revision" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "annotations_page_unique" UNIQUE("user_id","part_score_id","page")
);
--> statement-breakpoint
CREATE TABLE "bookmarks" (
	"user_id" uuid NOT NULL,
	"part_score_id" uuid NOT NULL,
	"page" integer NOT NULL,
	"name" text,
	"edited_at" timestamp (3) with time zone NOT NULL,
	"client_id" text NOT NULL,
	CONSTRAINT "bookmarks_user_id_part_score_id_page_pk" PRIMARY KEY("user_id","part_score_id","page")
);
--> statement-breakpoint
CREATE TABLE "strokes" (
	"annotation_id" uuid NOT NULL,
	"stroke_id" text NOT NULL,
	"content" jsonb,
	"point_count" integer NOT NULL,
	"position" integer NOT NULL,
	"edited_at" timestamp (3) with time zone NOT NULL,
	"client_id" text NOT NULL,
	CONSTRAINT "strokes_annotation_id_stroke_id_pk" PRIMARY KEY("annotation_id","stroke_id")
);
--> statement-breakpoint
CREATE TABLE "announcement_parts" (
	"announcement_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"part" text NOT NULL,
	CONSTRAINT "announcement_parts_announcement_id_part_pk" PRIMARY KEY("announcement_id","part")
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"tokens" "tsvector" NOT NULL,
	"is_for_everyone" boolean NOT NULL,
	"author_id" uuid,
	"client_id" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"is_pinned" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attendance" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"mark" "attendance_mark",
	"part_id" uuid,
	"recorded_by" uuid,
	"edited_at" timestamp (3) with time zone NOT NULL,
	"client_id" text NOT NULL,
	CONSTRAINT "attendance_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_user_id_pk" PRIMARY KEY("user_id","blocked_user_id")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"group_id" uuid,
	"body" text NOT NULL,
	"photo_ref" uuid,
	"photo_aspect_ratio" real,
	"hidden" boolean DEFAULT false NOT NULL,
	"client_id" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid NOT NULL,
	"comment_id" uuid,
	"reporter_id" uuid,
	"content_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"is_open" boolean DEFAULT true NOT NULL,
	CONSTRAINT "reports_reporter_unique" UNIQUE("content_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"amount_minor" bigint NOT NULL,
	"due_date" date NOT NULL,
	"status" charge_status DEFAULT 'open' NOT NULL,
	"paid_at" date,
	"method" text,
	"reminded_at" timestamp (3) with time zone,
	CONSTRAINT "charges_user_unique" UNIQUE("item_id","user_id"),
	CONSTRAINT "charges_amount_positive" CHECK ("charges"."amount_minor" > 0),
	CONSTRAINT "charges_payment_matches_status" CHECK (num_nonnulls("charges"."paid_at", "charges"."method") = case "charges"."status" when 'paid' then 2 else 0 end)
);
--> statement-breakpoint
CREATE TABLE "dues_actions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "dues_actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"item_id" uuid NOT NULL,
	"charge_ids" uuid[] NOT NULL,
	"kind" "dues_action_kind" NOT NULL,
	"actor_id" uuid,
	"client_id" text,
	"name" text,
	"amount_minor" bigint,
	"due_date" date,
	"paid_at" date,
	"method" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dues_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"name" text NOT NULL,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"due_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dues_settings" (
	"group_id" uuid PRIMARY KEY NOT NULL,
	"payment_instructions" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "absences" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"group_id" uuid,
	"starts_on" date NOT NULL,
	"ends_on" date NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "absences_end_after_start" CHECK ("absences"."ends_on" >= "absences"."starts_on")
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"nonce" uuid NOT NULL,
	"token_hash" text NOT NULL,
	CONSTRAINT "calendar_feeds_token_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "event_parts" (
	"event_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"part" text NOT NULL,
	CONSTRAINT "event_parts_event_id_part_pk" PRIMARY KEY("event_id","part")
);
--> statement-breakpoint
CREATE TABLE "event_people" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "event_people_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"series_id" uuid,
	"type" "event_type" NOT NULL,
	"title" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"call_at" timestamp (3) with time zone,
	"reply_by" date,
	"venue" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"dress" text DEFAULT '' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"plan" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"performance_id" uuid,
	"audience" "event_audience" DEFAULT 'everyone' NOT NULL,
	"is_cancelled" boolean DEFAULT false NOT NULL,
	"cancel_reason" text DEFAULT '' NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"client_id" text,
	"remind_at" timestamp (3) with time zone,
	"is_reminded" boolean DEFAULT false NOT NULL,
	"nudged_at" timestamp (3) with time zone,
	"called_count" integer DEFAULT 0 NOT NULL,
	"yes_count" integer DEFAULT 0 NOT NULL,
	"maybe_count" integer DEFAULT 0 NOT NULL,
	"no_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "events_end_after_start" CHECK ("events"."ends_at" > "events"."starts_at")
);
--> statement-breakpoint
CREATE TABLE "rsvps" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"answer" "rsvp_answer" NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	"is_away" boolean DEFAULT false NOT NULL,
	"edited_at" timestamp (3) with time zone NOT NULL,
	"client_id" text NOT NULL,
	CONSTRAINT "rsvps_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "file_kind" NOT NULL,
	"media_type" text NOT NULL,
	"file_name" text NOT NULL,
	"byte_count" integer NOT NULL,
	"sha256" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "group_profiles" (
	"group_id" uuid PRIMARY KEY NOT NULL,
	"town" text DEFAULT '' NOT NULL,
	"conductor" text DEFAULT '' NOT NULL,
	"founded_year" integer,
	"rehearsal_days" text[] DEFAULT '{}' NOT NULL,
	"rehearsal_time" text DEFAULT '' NOT NULL,
	"rehearsal_venue" text DEFAULT '' NOT NULL,
	"level" "group_level",
	"audition" "audition_policy",
	"fees" text DEFAULT '' NOT NULL,
	"website" text DEFAULT '' NOT NULL,
	"logo_ref" uuid,
	"cover_ref" uuid
);
--> statement-breakpoint
CREATE TABLE "group_vacancies" (
	"group_id" uuid NOT NULL,
	"part" text NOT NULL,
	CONSTRAINT "group_vacancies_group_id_part_pk" PRIMARY KEY("group_id","part")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"type" "group_type" NOT NULL,
	"region" text NOT NULL,
	"intro" text NOT NULL,
	"is_public" boolean NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"invite_code" text NOT NULL,
	"code_expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "groups_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "parts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"name" text NOT NULL,
	"instrument" text,
	"position" integer NOT NULL,
	CONSTRAINT "parts_name_unique" UNIQUE("group_id","name")
);
--> statement-breakpoint
CREATE TABLE "inbox_items" (
	"notification_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"is_muted" boolean DEFAULT false NOT NULL,
	"read_at" timestamp (3) with time zone,
	"mailed_at" timestamp (3) with time zone,
	CONSTRAINT "inbox_items_notification_id_user_id_pk" PRIMARY KEY("notification_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"group_id" uuid,
	"subject_user_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"link" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "member_role" NOT NULL,
	"part" text,
	"status" "membership_status" NOT NULL,
	"is_guest" boolean DEFAULT false NOT NULL,
	"guest_performance_id" uuid,
	"is_guest_review_due" boolean DEFAULT false NOT NULL,
	"blocked_invite_code" text,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_user_unique" UNIQUE("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "client_operations" (
	"user_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	CONSTRAINT "client_operations_user_id_client_id_pk" PRIMARY KEY("user_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "chairs" (
	"program_item_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"part" text NOT NULL,
	"position" integer NOT NULL,
	"user_id" uuid,
	"instrument" text,
	"doublings" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"is_roster_sized" boolean DEFAULT false NOT NULL,
	"division_count" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "chairs_program_item_id_part_position_pk" PRIMARY KEY("program_item_id","part","position"),
	CONSTRAINT "chairs_player_unique" UNIQUE("user_id","program_item_id")
);
--> statement-breakpoint
CREATE TABLE "performances" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"title" text NOT NULL,
	"date" timestamp (3) with time zone NOT NULL,
	"venue" text NOT NULL,
	"region" text NOT NULL,
	"conductor" text DEFAULT '' NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"ticket_url" text DEFAULT '' NOT NULL,
	"is_public" boolean DEFAULT false NOT NULL,
	"performers_finalized_at" timestamp (3) with time zone,
	"are_performers_final" boolean GENERATED ALWAYS AS (coalesce(performers_finalized_at >= date, false)) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "performers" (
	"performance_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"part" text,
	"position" integer,
	CONSTRAINT "performers_performance_id_user_id_pk" PRIMARY KEY("performance_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "program_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"performance_id" uuid NOT NULL,
	"work_id" uuid,
	"position" integer NOT NULL,
	"duration_minutes" integer,
	"movements" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"soloists" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"is_encore" boolean DEFAULT false NOT NULL,
	"instrumentation" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "practice_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"minutes" integer NOT NULL,
	"pieces" text NOT NULL,
	"note" text NOT NULL,
	"client_ids" text[] DEFAULT '{}' NOT NULL,
	"edited_at" timestamp (3) with time zone NOT NULL,
	"client_id" text NOT NULL,
	CONSTRAINT "practice_entries_date_unique" UNIQUE("user_id","date"),
	CONSTRAINT "practice_entries_minutes_in_day" CHECK ("practice_entries"."minutes" between 0 and 1440)
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"notice_id" uuid,
	"user_id" uuid NOT NULL,
	"part_id" uuid,
	"message" text NOT NULL,
	"status" "application_status" DEFAULT 'pending' NOT NULL,
	"reply" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notice_parts" (
	"notice_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"part" text NOT NULL,
	CONSTRAINT "notice_parts_notice_id_part_pk" PRIMARY KEY("notice_id","part")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"kind" "notice_kind" NOT NULL,
	"event_id" uuid,
	"deadline" date NOT NULL,
	"closes_at" timestamp (3) with time zone NOT NULL,
	"description" text NOT NULL,
	"tokens" "tsvector" DEFAULT '' NOT NULL,
	"status" "notice_status" DEFAULT 'open' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "part_score_parts" (
	"part_score_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"part" text NOT NULL,
	CONSTRAINT "part_score_parts_part_score_id_part_pk" PRIMARY KEY("part_score_id","part")
);
--> statement-breakpoint
CREATE TABLE "part_scores" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"work_id" uuid NOT NULL,
	"label" text NOT NULL,
	"version" integer NOT NULL,
	"replaced_at" timestamp (3) with time zone,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "score_versions" (
	"file_id" uuid PRIMARY KEY NOT NULL,
	"part_score_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"page_count" integer NOT NULL,
	"page_sizes" jsonb NOT NULL,
	CONSTRAINT "score_versions_version_unique" UNIQUE("part_score_id","version")
);
--> statement-breakpoint
CREATE TABLE "group_search" (
	"group_id" uuid PRIMARY KEY NOT NULL,
	"sort_name" text collate "C" NOT NULL,
	"region_key" text NOT NULL,
	"name_tokens" "tsvector" NOT NULL,
	"tokens" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "performance_search" (
	"performance_id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL,
	"is_listed" boolean NOT NULL,
	"date" timestamp (3) with time zone NOT NULL,
	"local_date" date NOT NULL,
	"region_key" text NOT NULL,
	"tokens" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_vocabulary" (
	"token" text collate "C" PRIMARY KEY NOT NULL,
	"typo_keys" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stage_layouts" (
	"performance_id" uuid PRIMARY KEY NOT NULL,
	"width" double precision NOT NULL,
	"depth" double precision NOT NULL,
	"is_measured" boolean NOT NULL,
	"arrangement" "stage_arrangement",
	"revision" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid
);
--> statement-breakpoint
CREATE TABLE "stage_markers" (
	"performance_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" "stage_marker_kind" NOT NULL,
	"x" double precision NOT NULL,
	"y" double precision NOT NULL,
	"width" double precision NOT NULL,
	"depth" double precision NOT NULL,
	"rotation" integer NOT NULL,
	"label" text NOT NULL,
	"part_id" uuid,
	"rank" integer,
	"user_id" uuid,
	CONSTRAINT "stage_markers_performance_id_id_pk" PRIMARY KEY("performance_id","id"),
	CONSTRAINT "stage_markers_user_unique" UNIQUE("user_id","performance_id")
);
--> statement-breakpoint
CREATE TABLE "sent_work_alerts" (
	"performance_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "sent_work_alerts_performance_id_user_id_pk" PRIMARY KEY("performance_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "work_alerts" (
	"user_id" uuid NOT NULL,
	"work_id" uuid NOT NULL,
	CONSTRAINT "work_alerts_user_id_work_id_pk" PRIMARY KEY("user_id","work_id")
);
--> statement-breakpoint
CREATE TABLE "composers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"surname" text NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"birth_year" integer,
	"death_year" integer,
	"period" "composer_period",
	"sort_key" text collate "C" NOT NULL,
	"tokens" "tsvector" NOT NULL,
	CONSTRAINT "composers_sort_key_unique" UNIQUE("sort_key")
);
--> statement-breakpoint
CREATE TABLE "repertoire" (
	"group_id" uuid NOT NULL,
	"work_id" uuid NOT NULL,
	"status" "repertoire_status" DEFAULT 'rehearsing' NOT NULL,
	"duration_minutes" integer,
	"movements" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"instrumentation" text DEFAULT '' NOT NULL,
	"edition" text DEFAULT '' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	CONSTRAINT "repertoire_group_id_work_id_pk" PRIMARY KEY("group_id","work_id")
);
--> statement-breakpoint
CREATE TABLE "starter_catalogue_versions" (
	"checksum" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "works" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"subtitle" text DEFAULT '' NOT NULL,
	"other_titles" text[] DEFAULT '{}' NOT NULL,
	"catalog_no" text,
	"composer" text NOT NULL,
	"composer_surname" text NOT NULL,
	"composer_id" uuid,
	"scope" "work_scope" NOT NULL,
	"owner_group_id" uuid,
	"genre" "work_genre",
	"duration_minutes" integer,
	"instrumentation" text DEFAULT '' NOT NULL,
	"movements" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"search_rank" integer NOT NULL,
	"identity_key" text NOT NULL,
	"sort_key" text collate "C" NOT NULL,
	"tokens" "tsvector" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_avatar_ref_files_id_fk" FOREIGN KEY ("avatar_ref") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "annotations" ADD CONSTRAINT "annotations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "annotations" ADD CONSTRAINT "annotations_part_score_id_part_scores_id_fk" FOREIGN KEY ("part_score_id") REFERENCES "public"."part_scores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookmarks" ADD CONSTRAINT "bookmarks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookmarks" ADD CONSTRAINT "bookmarks_part_score_id_part_scores_id_fk" FOREIGN KEY ("part_score_id") REFERENCES "public"."part_scores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strokes" ADD CONSTRAINT "strokes_annotation_id_annotations_id_fk" FOREIGN KEY ("annotation_id") REFERENCES "public"."annotations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcement_parts" ADD CONSTRAINT "announcement_parts_announcement_id_announcements_id_fk" FOREIGN KEY ("announcement_id") REFERENCES "public"."announcements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcement_parts" ADD CONSTRAINT "announcement_parts_group_id_part_parts_group_id_name_fk" FOREIGN KEY ("group_id","part") REFERENCES "public"."parts"("group_id","name") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_part_id_parts_id_fk" FOREIGN KEY ("part_id") REFERENCES "public"."parts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_recorded_by_users_id_fk" FOREIGN KEY ("recorded_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_user_id_users_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_photo_ref_files_id_fk" FOREIGN KEY ("photo_ref") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_item_id_dues_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."dues_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dues_actions" ADD CONSTRAINT "dues_actions_item_id_dues_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."dues_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dues_actions" ADD CONSTRAINT "dues_actions_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dues_items" ADD CONSTRAINT "dues_items_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dues_settings" ADD CONSTRAINT "dues_settings_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_parts" ADD CONSTRAINT "event_parts_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_parts" ADD CONSTRAINT "event_parts_group_id_part_parts_group_id_name_fk" FOREIGN KEY ("group_id","part") REFERENCES "public"."parts"("group_id","name") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "event_people" ADD CONSTRAINT "event_people_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_people" ADD CONSTRAINT "event_people_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_performance_id_performances_id_fk" FOREIGN KEY ("performance_id") REFERENCES "public"."performances"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rsvps" ADD CONSTRAINT "rsvps_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rsvps" ADD CONSTRAINT "rsvps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_profiles" ADD CONSTRAINT "group_profiles_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_profiles" ADD CONSTRAINT "group_profiles_logo_ref_files_id_fk" FOREIGN KEY ("logo_ref") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_profiles" ADD CONSTRAINT "group_profiles_cover_ref_files_id_fk" FOREIGN KEY ("cover_ref") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_vacancies" ADD CONSTRAINT "group_vacancies_group_id_part_parts_group_id_name_fk" FOREIGN KEY ("group_id","part") REFERENCES "public"."parts"("group_id","name") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "parts" ADD CONSTRAINT "parts_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_subject_user_id_users_id_fk" FOREIGN KEY ("subject_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_guest_performance_id_performances_id_fk" FOREIGN KEY ("guest_performance_id") REFERENCES "public"."performances"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_group_id_part_parts_group_id_name_fk" FOREIGN KEY ("group_id","part") REFERENCES "public"."parts"("group_id","name") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "client_operations" ADD CONSTRAINT "client_operations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chairs" ADD CONSTRAINT "chairs_program_item_id_program_items_id_fk" FOREIGN KEY ("program_item_id") REFERENCES "public"."program_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chairs" ADD CONSTRAINT "chairs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chairs" ADD CONSTRAINT "chairs_group_id_part_parts_group_id_name_fk" FOREIGN KEY ("group_id","part") REFERENCES "public"."parts"("group_id","name") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "performances" ADD CONSTRAINT "performances_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "performers" ADD CONSTRAINT "performers_performance_id_performances_id_fk" FOREIGN KEY ("performance_id") REFERENCES "public"."performances"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "performers" ADD CONSTRAINT "performers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_items" ADD CONSTRAINT "program_items_performance_id_performances_id_fk" FOREIGN KEY ("performance_id") REFERENCES "public"."performances"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_items" ADD CONSTRAINT "program_items_work_id_works_id_fk" FOREIGN KEY ("work_id") REFERENCES "public"."works"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_entries" ADD CONSTRAINT "practice_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_part_id_parts_id_fk" FOREIGN KEY ("part_id") REFERENCES "public"."parts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_parts" ADD CONSTRAINT "notice_parts_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_parts" ADD CONSTRAINT "notice_parts_group_id_part_parts_group_id_name_fk" FOREIGN KEY ("group_id","part") REFERENCES "public"."parts"("group_id","name") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "part_score_parts" ADD CONSTRAINT "part_score_parts_part_score_id_part_scores_id_fk" FOREIGN KEY ("part_score_id") REFERENCES "public"."part_scores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "part_score_parts" ADD CONSTRAINT "part_score_parts_group_id_part_parts_group_id_name_fk" FOREIGN KEY ("group_id","part") REFERENCES "public"."parts"("group_id","name") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "part_scores" ADD CONSTRAINT "part_scores_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "part_scores" ADD CONSTRAINT "part_scores_work_id_works_id_fk" FOREIGN KEY ("work_id") REFERENCES "public"."works"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "score_versions" ADD CONSTRAINT "score_versions_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "score_versions" ADD CONSTRAINT "score_versions_part_score_id_part_scores_id_fk" FOREIGN KEY ("part_score_id") REFERENCES "public"."part_scores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_search" ADD CONSTRAINT "group_search_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "performance_search" ADD CONSTRAINT "performance_search_performance_id_performances_id_fk" FOREIGN KEY ("performance_id") REFERENCES "public"."performances"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_layouts" ADD CONSTRAINT "stage_layouts_performance_id_performances_id_fk" FOREIGN KEY ("performance_id") REFERENCES "public"."performances"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_layouts" ADD CONSTRAINT "stage_layouts_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_markers" ADD CONSTRAINT "stage_markers_performance_id_performances_id_fk" FOREIGN KEY ("performance_id") REFERENCES "public"."performances"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_markers" ADD CONSTRAINT "stage_markers_part_id_parts_id_fk" FOREIGN KEY ("part_id") REFERENCES "public"."parts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_markers" ADD CONSTRAINT "stage_markers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_work_alerts" ADD CONSTRAINT "sent_work_alerts_performance_id_performances_id_fk" FOREIGN KEY ("performance_id") REFERENCES "public"."performances"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_work_alerts" ADD CONSTRAINT "sent_work_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_alerts" ADD CONSTRAINT "work_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_alerts" ADD CONSTRAINT "work_alerts_work_id_works_id_fk" FOREIGN KEY ("work_id") REFERENCES "public"."works"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repertoire" ADD CONSTRAINT "repertoire_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repertoire" ADD CONSTRAINT "repertoire_work_id_works_id_fk" FOREIGN KEY ("work_id") REFERENCES "public"."works"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "works" ADD CONSTRAINT "works_composer_id_composers_id_fk" FOREIGN KEY ("composer_id") REFERENCES "public"."composers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "works" ADD CONSTRAINT "works_owner_group_id_groups_id_fk" FOREIGN KEY ("owner_group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "announcements_group_id_is_pinned_sent_at_id_index" ON "announcements" USING btree ("group_id","is_pinned","sent_at","id");--> statement-breakpoint
CREATE INDEX "announcements_author_id_client_id_index" ON "announcements" USING btree ("author_id","client_id");--> statement-breakpoint
CREATE UNIQUE INDEX "announcements_pinned_unique" ON "announcements" USING btree ("group_id") WHERE "announcements"."is_pinned";--> statement-breakpoint
CREATE INDEX "attendance_user_id_index" ON "attendance" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "attendance_part_id_index" ON "attendance" USING btree ("part_id");--> statement-breakpoint
CREATE INDEX "attendance_recorded_by_index" ON "attendance" USING btree ("recorded_by");--> statement-breakpoint
CREATE INDEX "blocks_blocked_user_id_index" ON "blocks" USING btree ("blocked_user_id");--> statement-breakpoint
CREATE INDEX "comments_post_id_created_at_id_index" ON "comments" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "posts_group_id_created_at_id_index" ON "posts" USING btree ("group_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_public_feed_index" ON "posts" USING btree ("created_at","id") WHERE "posts"."group_id" is null;--> statement-breakpoint
CREATE INDEX "posts_author_id_index" ON "posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "posts_photo_index" ON "posts" USING btree ("photo_ref") WHERE "posts"."photo_ref" is not null;--> statement-breakpoint
CREATE INDEX "reports_post_id_index" ON "reports" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "reports_comment_id_index" ON "reports" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "charges_user_id_index" ON "charges" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "dues_actions_item_id_index" ON "dues_actions" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "dues_actions_actor_id_client_id_index" ON "dues_actions" USING btree ("actor_id","client_id");--> statement-breakpoint
CREATE INDEX "dues_items_group_id_index" ON "dues_items" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "absences_user_id_index" ON "absences" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "events_group_id_starts_at_id_index" ON "events" USING btree ("group_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "events_group_id_ends_at_index" ON "events" USING btree ("group_id","ends_at");--> statement-breakpoint
CREATE INDEX "events_performance_id_index" ON "events" USING btree ("performance_id");--> statement-breakpoint
CREATE UNIQUE INDEX "events_performance_unique" ON "events" USING btree ("performance_id") WHERE "events"."type" = 'performance';--> statement-breakpoint
CREATE INDEX "rsvps_user_id_index" ON "rsvps" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "group_profiles_logo_ref_index" ON "group_profiles" USING btree ("logo_ref");--> statement-breakpoint
CREATE INDEX "group_profiles_cover_ref_index" ON "group_profiles" USING btree ("cover_ref");--> statement-breakpoint
CREATE INDEX "inbox_items_user_id_created_at_notification_id_index" ON "inbox_items" USING btree ("user_id","created_at","notification_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "performances_group_id_date_index" ON "performances" USING btree ("group_id","date");--> statement-breakpoint
CREATE INDEX "performers_user_id_index" ON "performers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "program_items_performance_id_position_index" ON "program_items" USING btree ("performance_id","position");--> statement-breakpoint
CREATE INDEX "program_items_work_id_index" ON "program_items" USING btree ("work_id");--> statement-breakpoint
CREATE INDEX "applications_group_id_status_index" ON "applications" USING btree ("group_id","status");--> statement-breakpoint
CREATE INDEX "applications_user_id_index" ON "applications" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "applications_pending_unique" ON "applications" USING btree ("user_id",coalesce("notice_id", "group_id")) WHERE "applications"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "notices_group_id_index" ON "notices" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "notices_closes_at_index" ON "notices" USING btree ("closes_at");--> statement-breakpoint
CREATE INDEX "part_score_parts_group_id_part_index" ON "part_score_parts" USING btree ("group_id","part");--> statement-breakpoint
CREATE INDEX "part_scores_group_id_work_id_index" ON "part_scores" USING btree ("group_id","work_id");--> statement-breakpoint
CREATE INDEX "group_search_sort_name_group_id_index" ON "group_search" USING btree ("sort_name","group_id");--> statement-breakpoint
CREATE INDEX "group_search_region_key_sort_name_index" ON "group_search" USING btree ("region_key","sort_name");--> statement-breakpoint
CREATE INDEX "group_search_name_tokens_index" ON "group_search" USING gin ("name_tokens") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "group_search_tokens_index" ON "group_search" USING gin ("tokens") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "performance_search_date_performance_id_index" ON "performance_search" USING btree ("date","performance_id");--> statement-breakpoint
CREATE INDEX "performance_search_group_id_date_index" ON "performance_search" USING btree ("group_id","date");--> statement-breakpoint
CREATE INDEX "performance_search_region_key_date_index" ON "performance_search" USING btree ("region_key","date");--> statement-breakpoint
CREATE INDEX "performance_search_tokens_index" ON "performance_search" USING gin ("tokens") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "search_vocabulary_typo_keys_index" ON "search_vocabulary" USING gin ("typo_keys") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "stage_markers_part_id_index" ON "stage_markers" USING btree ("part_id");--> statement-breakpoint
CREATE INDEX "sent_work_alerts_user_id_index" ON "sent_work_alerts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "work_alerts_work_id_index" ON "work_alerts" USING btree ("work_id");--> statement-breakpoint
CREATE UNIQUE INDEX "works_catalogue_identity_unique" ON "works" USING btree ("identity_key") WHERE "works"."scope" = 'catalogue';--> statement-breakpoint
CREATE INDEX "works_identity_key_index" ON "works" USING btree ("identity_key");--> statement-breakpoint
CREATE INDEX "works_composer_id_sort_key_index" ON "works" USING btree ("composer_id","sort_key");--> statement-breakpoint
CREATE INDEX "works_owner_group_id_index" ON "works" USING btree ("owner_group_id");--> statement-breakpoint
CREATE INDEX "works_search_rank_sort_key_id_index" ON "works" USING btree ("search_rank","sort_key","id");--> statement-breakpoint
CREATE INDEX "works_tokens_index" ON "works" USING gin ("tokens") WITH (fastupdate=off);