DROP INDEX `actions_due_index`;--> statement-breakpoint
CREATE INDEX `actions_due_index` ON `actions` (`status`,`due_at`,`id`,`assignee_id`,`project_id`);--> statement-breakpoint
DROP INDEX `submissions_status_index`;--> statement-breakpoint
CREATE INDEX `submissions_search_index` ON `submissions` (`updated_at`,`id`,`template_id`,`template_version`,`equipment_id`);--> statement-breakpoint
CREATE INDEX `submissions_status_index` ON `submissions` (`status`,`project_id`,`parent_submission_id`,`updated_at`,`id`,`superseded_by_id`);--> statement-breakpoint
CREATE INDEX `notifications_read_index` ON `notifications` (`read`);