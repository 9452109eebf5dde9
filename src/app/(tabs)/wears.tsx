export { WearLogScreen as default } from '@/features/wears/log/wear-log-screen';
