export { FinishedScreen as default } from '@/features/insights/list-screens';
