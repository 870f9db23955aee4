import { createBackend } from '@/api';
import { createDevicePorts } from '@/device';
import { startApp } from '@/start';

startApp({ ...createDevicePorts(), backend: createBackend(process.env.EXPO_PUBLIC_API_URL) });
