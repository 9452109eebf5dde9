export { OccasionsScreen as default } from '@/features/settings/occasions-screen';
