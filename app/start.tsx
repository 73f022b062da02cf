export { StartLinkScreen as default } from '@/features/shortcuts/StartLinkScreen';
