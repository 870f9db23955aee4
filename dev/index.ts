import '@expo/metro-runtime';
import { startApp } from '@/start';
import { BrowserPhone } from './browser/browser-phone';
import { mountDevPanel } from './panel';

const phone = new BrowserPhone();
const services = startApp(phone.ports);
mountDevPanel({ phone, services });

window.rubato = { phone, services };
