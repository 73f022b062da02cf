export { SessionDetailScreen as default } from '@/features/progress/history/SessionDetailScreen';
