export { AboutScreen as default } from '@/features/settings/pages/AboutScreen';
