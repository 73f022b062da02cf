export { ExerciseScreen as default } from '@/features/workouts/catalog/ExerciseScreen';
