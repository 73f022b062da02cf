export { NewRoutineScreen as default } from '@/features/workouts/routines/BuilderScreen';
