export { InterfaceLanguageScreen as default } from '@/features/settings/pages/InterfaceLanguageScreen';
