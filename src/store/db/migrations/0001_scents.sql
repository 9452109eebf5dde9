CREATE TABLE `capacities` (
	`fragranceId` text PRIMARY KEY NOT NULL,
	`capacity` integer NOT NULL,
	`tracked` integer NOT NULL,
	FOREIGN KEY (`fragranceId`) REFERENCES `fragrances`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `fragrances` ADD `goneOn` text;--> statement-breakpoint
ALTER TABLE `fragrances` ADD `rating` real;--> statement-breakpoint
ALTER TABLE `fragrances` ADD `ratedAt` integer;--> statement-breakpoint
ALTER TABLE `fragrances` ADD `color` text;--> statement-breakpoint
ALTER TABLE `fragrances` ADD `coloredAt` integer;--> statement-breakpoint
ALTER TABLE `fragrances` ADD `scentKey` text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX `fragrances_by_name_alone` ON `fragrances` (`nameKey`,`houseKey`,`format`,`concentration`);--> statement-breakpoint
CREATE INDEX `fragrances_by_scent` ON `fragrances` (`scentKey`);--> statement-breakpoint
ALTER TABLE `occasions` ADD `sortedAt` integer;--> statement-breakpoint
ALTER TABLE `wears` ADD `occasionKey` text;