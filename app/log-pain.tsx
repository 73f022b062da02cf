export { LogPainScreen as default } from '@/features/shortcuts/LogPainScreen';
