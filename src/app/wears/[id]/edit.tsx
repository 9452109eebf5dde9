export { EditWearScreen as default } from '@/features/wears/edit-wear-screen';
