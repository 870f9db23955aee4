import '@expo/metro-runtime';
import { startApp } from '@/start';
import { BrowserPhone } from './browser/browser-phone';
import { mountDevPanel } from './panel';

const phone = new BrowserPhone();
const services = startApp(phone.ports);
mountDevPanel({ phone, services });

// End-to-end tests and benchmarks set their scenes through this.
Object.assign(window, { rubato: { phone, services } });
