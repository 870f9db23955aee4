export { MeasurementSettingsScreen as default } from '@/screens/settings/measurements';
