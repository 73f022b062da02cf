export { EditRoutineScreen as default } from '@/features/workouts/routines/BuilderScreen';
