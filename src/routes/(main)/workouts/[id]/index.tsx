export { WorkoutDetailScreen as default } from '@/screens/workout-detail';
