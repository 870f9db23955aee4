export { VoiceSettingsScreen as default } from '@/screens/settings/voice';
