CREATE TABLE `local_reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`fires_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reviewed_conflicts` (
	`audit_event_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `text_drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`photo` text
);
--> statement-breakpoint
CREATE TABLE `actions` (
	`status` text GENERATED ALWAYS AS (json_extract(data, '$.status')) STORED NOT NULL,
	`assignee_id` text GENERATED ALWAYS AS (json_extract(data, '$.assigneeId')) STORED,
	`due_at` text GENERATED ALWAYS AS (json_extract(data, '$.dueAt')) STORED NOT NULL,
	`source_submission_id` text GENERATED ALWAYS AS (json_extract(data, '$.sourceSubmissionId')) STORED,
	`equipment_id` text GENERATED ALWAYS AS (json_extract(data, '$.equipmentId')) STORED,
	`updated_at` text GENERATED ALWAYS AS (json_extract(data, '$.updatedAt')) STORED NOT NULL,
	`project_id` text GENERATED ALWAYS AS (json_extract(data, '$.projectId')) STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `actions_status_index` ON `actions` (`status`,`project_id`,`assignee_id`,`due_at`);--> statement-breakpoint
CREATE INDEX `actions_source_index` ON `actions` (`source_submission_id`);--> statement-breakpoint
CREATE INDEX `actions_due_index` ON `actions` (`due_at`);--> statement-breakpoint
CREATE INDEX `actions_equipment_index` ON `actions` (`equipment_id`,`status`) WHERE equipment_id is not null;--> statement-breakpoint
CREATE TABLE `audit_events` (
	`entity_id` text GENERATED ALWAYS AS (json_extract(data, '$.entityId')) STORED NOT NULL,
	`kind` text GENERATED ALWAYS AS (json_extract(data, '$.kind')) STORED NOT NULL,
	`at` text GENERATED ALWAYS AS (json_extract(data, '$.at')) STORED NOT NULL,
	`project_id` text GENERATED ALWAYS AS (json_extract(data, '$.projectId')) STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `audit_events_entity_index` ON `audit_events` (`entity_id`);--> statement-breakpoint
CREATE TABLE `documents` (
	`project_id` text GENERATED ALWAYS AS (json_extract(data, '$.projectId')) STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `equipment` (
	`project_id` text GENERATED ALWAYS AS (json_extract(data, '$.projectId')) STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `execution_steps` (
	`linked_submission_id` text GENERATED ALWAYS AS (json_extract(data, '$.linkedSubmissionId')) STORED,
	`project_id` text GENERATED ALWAYS AS (json_extract(data, '$.projectId')) STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `favourites` (
	`project_id` text GENERATED ALWAYS AS (json_extract(data, '$.projectId')) STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `groups` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`target_type` text GENERATED ALWAYS AS (json_extract(data, '$.targetType')) STORED NOT NULL,
	`target_id` text GENERATED ALWAYS AS (json_extract(data, '$.targetId')) STORED NOT NULL,
	`field_id` text GENERATED ALWAYS AS (json_extract(data, '$.fieldId')) STORED,
	`created_at` text GENERATED ALWAYS AS (json_extract(data, '$.createdAt')) STORED NOT NULL,
	`project_id` text GENERATED ALWAYS AS (json_extract(data, '$.projectId')) STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `messages_target_index` ON `messages` (`target_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `notifications` (
	`read` integer GENERATED ALWAYS AS (json_extract(data, '$.read')) STORED NOT NULL,
	`target_id` text GENERATED ALWAYS AS (json_extract(data, '$.targetId')) STORED NOT NULL,
	`created_at` text GENERATED ALWAYS AS (json_extract(data, '$.createdAt')) STORED NOT NULL,
	`project_id` text GENERATED ALWAYS AS (json_extract(data, '$.projectId')) STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notifications_created_index` ON `notifications` (`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `organisations` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `read_receipts` (
	`project_id` text GENERATED ALWAYS AS (json_extract(data, '$.projectId')) STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `signatures` (
	`submission_id` text GENERATED ALWAYS AS (json_extract(data, '$.submissionId')) STORED NOT NULL,
	`project_id` text GENERATED ALWAYS AS (json_extract(data, '$.projectId')) STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `signatures_submission_index` ON `signatures` (`submission_id`);--> statement-breakpoint
CREATE TABLE `submissions` (
	`template_id` text GENERATED ALWAYS AS (json_extract(data, '$.templateId')) STORED NOT NULL,
	`template_version` integer GENERATED ALWAYS AS (json_extract(data, '$.templateVersion')) STORED NOT NULL,
	`root_submission_id` text GENERATED ALWAYS AS (json_extract(data, '$.rootSubmissionId')) STORED NOT NULL,
	`parent_submission_id` text GENERATED ALWAYS AS (json_extract(data, '$.parentSubmissionId')) STORED,
	`status` text GENERATED ALWAYS AS (json_extract(data, '$.status')) STORED NOT NULL,
	`progress` integer GENERATED ALWAYS AS (json_extract(data, '$.progress')) STORED NOT NULL,
	`assignee_id` text GENERATED ALWAYS AS (json_extract(data, '$.assigneeId')) STORED,
	`due_at` text GENERATED ALWAYS AS (json_extract(data, '$.dueAt')) STORED,
	`equipment_id` text GENERATED ALWAYS AS (json_extract(data, '$.equipmentId')) STORED,
	`signed_by` text GENERATED ALWAYS AS (json_extract(data, '$.signedBy')) STORED,
	`signed_at` text GENERATED ALWAYS AS (json_extract(data, '$.signedAt')) STORED,
	`corrects_submission_id` text GENERATED ALWAYS AS (json_extract(data, '$.correctsSubmissionId')) STORED,
	`superseded_by_id` text GENERATED ALWAYS AS (json_extract(data, '$.supersededById')) STORED,
	`updated_at` text GENERATED ALWAYS AS (json_extract(data, '$.updatedAt')) STORED NOT NULL,
	`project_id` text GENERATED ALWAYS AS (json_extract(data, '$.projectId')) STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `submissions_root_index` ON `submissions` (`root_submission_id`);--> statement-breakpoint
CREATE INDEX `submissions_status_index` ON `submissions` (`status`,`project_id`,`updated_at`);--> statement-breakpoint
CREATE INDEX `submissions_due_index` ON `submissions` (`due_at`) WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX `submissions_equipment_index` ON `submissions` (`equipment_id`) WHERE equipment_id is not null;--> statement-breakpoint
CREATE INDEX `submissions_corrections_index` ON `submissions` (`corrects_submission_id`) WHERE corrects_submission_id is not null;--> statement-breakpoint
CREATE TABLE `templates` (
	`template_id` text GENERATED ALWAYS AS (json_extract(data, '$.templateId')) STORED NOT NULL,
	`version` integer GENERATED ALWAYS AS (json_extract(data, '$.version')) STORED NOT NULL,
	`name` text GENERATED ALWAYS AS (json_extract(data, '$.name')) STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `templates_version_index` ON `templates` (`template_id`,`version`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`state` text NOT NULL,
	`rejection_code` text,
	`is_dismissed` integer DEFAULT false NOT NULL,
	`client_id` text NOT NULL,
	`project_id` text,
	`owner_id` text,
	`template_version_id` text,
	`action_title` text,
	`settled_at` text,
	`change` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_client_id_unique` ON `outbox` (`client_id`);--> statement-breakpoint
CREATE INDEX `outbox_state_index` ON `outbox` (`state`);--> statement-breakpoint
CREATE TABLE `server_copies` (
	`collection` text NOT NULL,
	`id` text NOT NULL,
	`data` text,
	PRIMARY KEY(`collection`, `id`)
);
--> statement-breakpoint
CREATE TABLE `sync_metadata` (
	`database_id` text PRIMARY KEY NOT NULL,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL,
	`is_full_sync_running` integer DEFAULT false NOT NULL,
	`last_sync_at` text,
	`sync_failing_since` text,
	`upload_failing_since` text,
	`stored_project_ids` text DEFAULT '[]' NOT NULL,
	`pruned_at` text
);
--> statement-breakpoint
CREATE TABLE `uploads` (
	`media_id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`rejection_code` text,
	`is_dismissed` integer DEFAULT false NOT NULL,
	`content_type` text NOT NULL,
	`project_id` text,
	`owner_id` text,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `uploads_state_index` ON `uploads` (`state`);