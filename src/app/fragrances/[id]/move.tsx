export { MoveScreen as default } from '@/features/tidy/move-screen';
