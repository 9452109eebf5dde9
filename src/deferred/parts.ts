// What the first screen does without. Each line's module runs when its name is first read: see
// babel.config.js. They share one file because the web build loads at start-up whatever two
// separate `import()`s have in common.
export { BackupFlow } from '@/features/backup/backup-flow';
export { ExportScreen } from '@/features/export/export-screen';
export { FeedbackScreen } from '@/features/feedback/feedback-screen';
export { FragrancePane } from '@/features/fragrance/detail/fragrance-detail';
export { FragranceScreen } from '@/features/fragrance/detail/fragrance-screen';
export { EditFragranceScreen } from '@/features/fragrance/form/edit-fragrance-screen';
export { NewFragranceScreen } from '@/features/fragrance/form/new-fragrance-screen';
export { ImportFlow } from '@/features/import/import-flow';
export { InsightsScreen } from '@/features/insights/insights-screen';
export { RankingScreen } from '@/features/insights/ranking-screen';
export { ShareScreen } from '@/features/insights/share/share-screen';
export { AboutScreen } from '@/features/settings/about-screen';
export { OccasionsScreen } from '@/features/settings/occasions-screen';
export { SettingsScreen } from '@/features/settings/settings-screen';
export { MergeScreen } from '@/features/tidy/merge-screen';
export { MoveScreen } from '@/features/tidy/move-screen';
export { TidyScreen } from '@/features/tidy/tidy-screen';
export { WearDetailScreen } from '@/features/wears/detail/wear-detail';
export { EditWearScreen, NewWearScreen } from '@/features/wears/form/wear-screens';
export { WearLogScreen } from '@/features/wears/log/wear-log-screen';
export { SheetWindow } from '@/ui/sheet/sheet-window';
