export { UnwornScreen as default } from '@/features/insights/list-screens';
