export { WearDetailScreen as default } from '@/features/wears/wear-detail-screen';
