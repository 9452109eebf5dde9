import { NotFoundScreen } from '@/shell/problem-screens';

export { NotFoundScreen as default } from '@/shell/problem-screens';
