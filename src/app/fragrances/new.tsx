export { NewFragranceScreen as default } from '@/features/fragrance/new-fragrance-screen';
