export { FragranceScreen as default } from '@/features/fragrance/detail/fragrance-screen';
