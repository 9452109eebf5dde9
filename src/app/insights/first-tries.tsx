export { FirstTriesScreen as default } from '@/features/insights/list-screens';
