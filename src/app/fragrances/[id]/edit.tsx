export { EditFragranceScreen as default } from '@/features/fragrance/edit-fragrance-screen';
