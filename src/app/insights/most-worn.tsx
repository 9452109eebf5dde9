export { MostWornScreen as default } from '@/features/insights/list-screens';
