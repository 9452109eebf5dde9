import { deferred } from '@/deferred/deferred';

export default deferred('MergeScreen');
