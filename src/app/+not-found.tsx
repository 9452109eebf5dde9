export { NotFoundScreen as default } from '@/shell/problem-screens';
