export { WearDetailScreen as default } from '@/features/wears/detail/wear-detail-screen';
