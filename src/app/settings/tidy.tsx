export { TidyScreen as default } from '@/features/tidy/tidy-screen';
