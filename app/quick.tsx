export { QuickWorkoutScreen as default } from '@/features/workouts/quick/QuickWorkoutScreen';
