export { NewWearScreen as default } from '@/features/wears/new-wear-screen';
