export { FragranceScreen as default } from '@/features/fragrance/fragrance-screen';
