export { WearLogScreen as default } from '@/features/wears/wear-log-screen';
