import { t } from '@/locale';
import type { Ports } from '@/ports';
import type { Stores } from '@/stores';
import type { Diagnostics } from './diagnostics';

/** What every service is built on. */
export interface ServiceContext {
    ports: Ports;
    stores: Stores;
    diagnostics: Diagnostics;
}

/** Runs a storage write. If it fails, tells the user and returns false. */
export function tryWrite({ stores, diagnostics }: ServiceContext, write: () => void): boolean {
    try {
        write();
        return true;
    } catch (error) {
        diagnostics.logFailure('storage.write', error);
        stores.toast.setState({ message: t('common.writeFailed') });
        return false;
    }
}
