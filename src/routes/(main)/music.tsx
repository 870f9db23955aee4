export { MusicScreen as default } from '@/screens/music';
