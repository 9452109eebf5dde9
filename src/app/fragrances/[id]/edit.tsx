export { EditFragranceScreen as default } from '@/features/fragrance/form/edit-fragrance-screen';
