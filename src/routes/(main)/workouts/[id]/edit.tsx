export { EditWorkoutScreen as default } from '@/screens/workout-detail/edit';
