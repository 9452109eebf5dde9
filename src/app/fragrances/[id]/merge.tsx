export { MergeScreen as default } from '@/features/tidy/merge-screen';
