export { SlowdownSettingsScreen as default } from '@/screens/settings/slowdown';
