export { NewWearScreen as default } from '@/features/wears/form/new-wear-screen';
