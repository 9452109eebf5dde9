export { CollectionScreen as default } from '@/features/collection/collection-screen';
