export { FavoritesScreen as default } from '@/features/insights/list-screens';
