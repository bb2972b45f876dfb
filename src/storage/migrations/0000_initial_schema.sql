CREATE TABLE `audio_files` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`path` text NOT NULL,
	`sample_rate` integer NOT NULL,
	`channels` integer NOT NULL,
	`frames` integer NOT NULL,
	`source` text NOT NULL,
	`original_name` text,
	`take_number` integer,
	`recorded_bpm` real,
	`downbeat_frame` integer NOT NULL,
	`content_end_frame` integer NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `audio_files_project_id` ON `audio_files` (`project_id`);--> statement-breakpoint
CREATE TABLE `audio_peaks` (
	`audio_file_id` text PRIMARY KEY NOT NULL,
	`peaks` text NOT NULL,
	FOREIGN KEY (`audio_file_id`) REFERENCES `audio_files`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `clips` (
	`id` text PRIMARY KEY NOT NULL,
	`track_id` text NOT NULL,
	`audio_file_id` text NOT NULL,
	`start_bar` integer NOT NULL,
	`length_bars` integer NOT NULL,
	`offset_frames` integer NOT NULL,
	`end_frames` integer NOT NULL,
	`gain` real NOT NULL,
	FOREIGN KEY (`track_id`) REFERENCES `tracks`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`audio_file_id`) REFERENCES `audio_files`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `clips_track_id` ON `clips` (`track_id`);--> statement-breakpoint
CREATE INDEX `clips_audio_file_id` ON `clips` (`audio_file_id`);--> statement-breakpoint
CREATE TABLE `pending_takes` (
	`audio_file_id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`track_id` text NOT NULL,
	`start_bar` integer NOT NULL,
	`downbeat_frame` integer NOT NULL,
	`recorded_bpm` real,
	`created_at` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`bpm` real NOT NULL,
	`beats_per_bar` integer NOT NULL,
	`bar_count` integer NOT NULL,
	`sample_rate` integer NOT NULL,
	`loop_start_bar` integer NOT NULL,
	`loop_end_bar` integer NOT NULL,
	`loop_enabled` integer NOT NULL,
	`metronome_on` integer NOT NULL,
	`count_in_on` integer NOT NULL,
	`notes` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`latency_ms_by_route` text NOT NULL,
	`metronome_volume` real NOT NULL,
	`default_bpm` real NOT NULL,
	`count_in_default` integer NOT NULL,
	`calibration_offered_routes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tracks` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`order` integer NOT NULL,
	`color_index` integer NOT NULL,
	`volume` real NOT NULL,
	`muted` integer NOT NULL,
	`solo` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `tracks_project_id` ON `tracks` (`project_id`);