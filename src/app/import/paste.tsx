export { Step as default } from '@/components/navigation/steps';
