import { createDevicePorts } from '@/device';
import { startApp } from '@/start';

startApp(createDevicePorts());
