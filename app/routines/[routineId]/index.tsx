export { RoutineScreen as default } from '@/features/workouts/routines/RoutineScreen';
