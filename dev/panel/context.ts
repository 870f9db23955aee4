import type { Services } from '@/services';
import type { BrowserPhone } from '../browser/browser-phone';

export interface DevContext {
    phone: BrowserPhone;
    services: Services;
}
