export { CatalogScreen as default } from '@/features/workouts/catalog/CatalogScreen';
