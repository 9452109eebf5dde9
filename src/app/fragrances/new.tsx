export { NewFragranceScreen as default } from '@/features/fragrance/form/new-fragrance-screen';
