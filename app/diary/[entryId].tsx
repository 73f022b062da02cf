export { EditEntryScreen as default } from '@/features/diary/EditEntryScreen';
