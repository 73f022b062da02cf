export { NewEntryScreen as default } from '@/features/diary/NewEntryScreen';
