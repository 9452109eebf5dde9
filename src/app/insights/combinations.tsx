export { CombinationsScreen as default } from '@/features/insights/list-screens';
