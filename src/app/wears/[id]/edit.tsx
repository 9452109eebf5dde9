export { EditWearScreen as default } from '@/features/wears/form/edit-wear-screen';
