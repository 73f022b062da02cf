CREATE TABLE `checkpoints` (
	`header` text NOT NULL,
	`progress` text NOT NULL,
	`saved_at` integer NOT NULL
);

CREATE TABLE `diary_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`at` integer NOT NULL,
	`local_date` text NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`source` text NOT NULL,
	`comfort` integer NOT NULL,
	`stiffness` integer,
	`headache` integer,
	`systolic` integer,
	`diastolic` integer,
	`pulse` integer,
	`note` text NOT NULL
);

CREATE INDEX `diary_entries_by_date` ON `diary_entries` (`local_date`,`at`);
CREATE TABLE `enrollments` (
	`id` text PRIMARY KEY NOT NULL,
	`program_id` text NOT NULL,
	`started_at` integer NOT NULL,
	`current_day` integer NOT NULL,
	`status` text NOT NULL,
	`intensity_percent` integer NOT NULL,
	`advanced_on` text NOT NULL
);

CREATE TABLE `entitlements` (
	`is_pro` integer NOT NULL,
	`product_id` text,
	`expires_at` integer,
	`last_verified_at` integer NOT NULL
);

CREATE TABLE `routines` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`items` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);

CREATE TABLE `session_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`source` text NOT NULL,
	`ref_id` text,
	`day_index` integer,
	`enrollment_id` text,
	`routine_name` text,
	`started_at` integer NOT NULL,
	`ended_at` integer NOT NULL,
	`local_date` text NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`seconds_done` integer NOT NULL,
	`seconds_planned` integer NOT NULL,
	`completed` integer NOT NULL,
	`skipped_count` integer NOT NULL,
	`feedback` text,
	`steps` text NOT NULL
);

CREATE INDEX `session_logs_by_date` ON `session_logs` (`local_date`,`started_at`);
CREATE INDEX `session_logs_counters` ON `session_logs` (`completed`,`local_date`,`started_at`,`utc_offset_minutes`,`seconds_done`);
CREATE INDEX `session_logs_rated` ON `session_logs` (`started_at`) WHERE feedback is not null;
CREATE TABLE `settings` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
