export { ShareScreen as default } from '@/features/insights/share/share-screen';
