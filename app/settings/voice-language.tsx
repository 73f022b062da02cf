export { VoiceLanguageScreen as default } from '@/features/settings/pages/VoiceLanguageScreen';
