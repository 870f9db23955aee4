import {
    accountSchema,
    configuredServicesSchema,
    type Account,
    type ConfiguredServices,
} from '@rubato/contract';
import { z } from 'zod';
import type { Ports } from '@/ports';
import type { KeyValueStore, SecretStore } from '@/ports/storage';
import { readRecord, writeRecord } from './record';

type TokenName = 'sessionToken' | 'healthToken';

/** The signed-in account. Tokens and cursors are keyed by account id, so none can be mixed up. */
export class AccountStorage {
    private readonly store: KeyValueStore;
    private readonly secrets: SecretStore;

    constructor({ storage, secrets }: Pick<Ports, 'storage' | 'secrets'>) {
        this.store = storage.openStore('account');
        this.secrets = secrets;
    }

    readAccount(): Account | null {
        return readRecord(this.store, 'account', accountSchema);
    }

    writeAccount(account: Account): void {
        writeRecord(this.store, 'account', account);
    }

    removeAccount(): void {
        this.store.removeKey('account');
    }

    /** The account that `email` last signed in to on this phone. */
    readAccountId(email: string): string | null {
        return readRecord(this.store, `accountId.${email}`, z.uuid());
    }

    writeAccountId({ email, id }: Account): void {
        writeRecord(this.store, `accountId.${email}`, id);
    }

    removeAccountId(email: string): void {
        this.store.removeKey(`accountId.${email}`);
    }

    readServices(): ConfiguredServices | null {
        return readRecord(this.store, 'services', configuredServicesSchema);
    }

    writeServices(services: ConfiguredServices): void {
        writeRecord(this.store, 'services', services);
    }

    readCursor(accountId: string): string | undefined {
        return readRecord(this.store, `cursor.${accountId}`, z.string()) ?? undefined;
    }

    writeCursor(accountId: string, cursor: string): void {
        writeRecord(this.store, `cursor.${accountId}`, cursor);
    }

    removeCursor(accountId: string): void {
        this.store.removeKey(`cursor.${accountId}`);
    }

    readToken(name: TokenName, accountId: string): Promise<string | null> {
        return this.secrets.getSecret(`${name}.${accountId}`);
    }

    writeToken(name: TokenName, accountId: string, token: string): Promise<void> {
        return this.secrets.setSecret(`${name}.${accountId}`, token);
    }

    removeToken(name: TokenName, accountId: string): Promise<void> {
        return this.secrets.removeSecret(`${name}.${accountId}`);
    }
}
