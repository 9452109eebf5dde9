CREATE TABLE `device_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `fragrances` (
	`id` text PRIMARY KEY NOT NULL,
	`house` text NOT NULL,
	`name` text NOT NULL,
	`concentration` text,
	`format` text NOT NULL,
	`size` integer,
	`status` text NOT NULL,
	`acquiredOn` text,
	`openedOn` text,
	`tags` text NOT NULL,
	`notes` text NOT NULL,
	`sprayRate` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`houseKey` text NOT NULL,
	`nameKey` text NOT NULL,
	`tagKeys` text NOT NULL,
	`nameSearch` text NOT NULL,
	`search` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `fragrances_by_name` ON `fragrances` (`houseKey`,`nameKey`,`id`);--> statement-breakpoint
CREATE INDEX `fragrances_by_added` ON `fragrances` (`createdAt`);--> statement-breakpoint
CREATE TABLE `ledger_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`fragranceId` text NOT NULL,
	`kind` text NOT NULL,
	`delta` integer NOT NULL,
	`at` integer NOT NULL,
	`reason` text,
	`cause` text,
	`wearLayerId` text,
	`reversesEntryId` text,
	`sprays` integer,
	`sprayRate` integer,
	`level` integer,
	`measuredAt` integer,
	`linkedEntryId` text,
	FOREIGN KEY (`fragranceId`) REFERENCES `fragrances`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entries_by_fragrance` ON `ledger_entries` (`fragranceId`,`at`,`delta`);--> statement-breakpoint
CREATE INDEX `entries_by_layer` ON `ledger_entries` (`wearLayerId`,`delta`) WHERE wearLayerId is not null;--> statement-breakpoint
CREATE UNIQUE INDEX `entries_by_target` ON `ledger_entries` (`reversesEntryId`) WHERE reversesEntryId is not null;--> statement-breakpoint
CREATE INDEX `entries_with_level` ON `ledger_entries` (`fragranceId`,`kind`,`level`,`measuredAt`) WHERE level is not null;--> statement-breakpoint
CREATE TABLE `occasions` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`sort` integer NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`deletedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `undo_copies` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`createdAt` integer NOT NULL,
	`summary` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `undo_copy_parts` (
	`id` integer PRIMARY KEY NOT NULL,
	`copyId` integer NOT NULL,
	`content` text NOT NULL,
	FOREIGN KEY (`copyId`) REFERENCES `undo_copies`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `parts_by_copy` ON `undo_copy_parts` (`copyId`);--> statement-breakpoint
CREATE TABLE `wear_layers` (
	`id` text PRIMARY KEY NOT NULL,
	`wearId` text NOT NULL,
	`fragranceId` text NOT NULL,
	`position` integer NOT NULL,
	`sprays` integer NOT NULL,
	`wornAt` integer NOT NULL,
	`day` text NOT NULL,
	`rating` integer,
	`longevityHours` real,
	FOREIGN KEY (`wearId`) REFERENCES `wears`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`fragranceId`) REFERENCES `fragrances`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `layers_by_wear` ON `wear_layers` (`wearId`,`position`);--> statement-breakpoint
CREATE INDEX `layers_by_fragrance` ON `wear_layers` (`fragranceId`,`wornAt`,`day`,`sprays`,`rating`,`longevityHours`);--> statement-breakpoint
CREATE TABLE `wears` (
	`id` text PRIMARY KEY NOT NULL,
	`wornAt` integer NOT NULL,
	`utcOffset` integer NOT NULL,
	`occasion` text,
	`rating` integer,
	`longevityHours` real,
	`notes` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`day` text NOT NULL,
	`combination` text NOT NULL,
	`notesSearch` text NOT NULL,
	`nameSearch` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `wears_by_day` ON `wears` (`day`,`wornAt`,`id`);