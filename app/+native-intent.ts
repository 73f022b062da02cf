export { filterSystemLink as redirectSystemPath } from '@/features/shell/systemLinks';
