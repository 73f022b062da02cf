export { SessionPreviewScreen as default } from '@/features/programs/SessionPreviewScreen';
