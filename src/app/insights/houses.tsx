export { HousesScreen as default } from '@/features/insights/list-screens';
