export { ProgramCompleteScreen as default } from '@/features/today/ProgramCompleteScreen';
