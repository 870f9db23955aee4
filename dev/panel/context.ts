import type { Services } from '@/services';
import type { BrowserPhone } from '../browser/browser-phone';

export interface DevContext {
    phone: BrowserPhone;
    services: Services;
}

declare global {
    interface Window {
        /** End-to-end tests, benchmarks and screenshots set up their state through this. */
        rubato: DevContext;
    }
}
