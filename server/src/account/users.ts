import { FRIEND_CODE_ALPHABET, FRIEND_CODE_LENGTH, type Account } from '@rubato/contract';
import type { Knex } from 'knex';
import { randomInt } from 'node:crypto';
import { sanitizeText } from '../database/text';
import { ApiError } from '../http/api-error';

function generateFriendCode(): string {
    const pickCharacter = () => FRIEND_CODE_ALPHABET[randomInt(FRIEND_CODE_ALPHABET.length)];
    return Array.from({ length: FRIEND_CODE_LENGTH }, pickCharacter).join('');
}

function createDeletedAccountError(): ApiError {
    return new ApiError('unauthorized', 'The account was deleted');
}

/** Returns the user's id. */
export async function findOrCreateUser(db: Knex, email: string): Promise<string> {
    const user = await db('users').where({ email }).first('id');
    if (user) return user.id;
    // A conflict is a concurrent sign-in or a duplicate friend code; the next call resolves both.
    await db('users')
        .insert({
            email,
            display_name: `Runner ${randomInt(1000, 10_000)}`,
            friend_code: generateFriendCode(),
        })
        .onConflict()
        .ignore();
    return findOrCreateUser(db, email);
}

export async function getAccount(db: Knex, userId: string): Promise<Account> {
    const user = await db('users')
        .where({ id: userId })
        .first('id', 'email', 'display_name as displayName', 'friend_code as friendCode');
    if (!user) throw createDeletedAccountError();
    const gameNetworks = await db('game_players')
        .where({ user_id: userId })
        .orderBy('network')
        .pluck('network');
    return { ...user, gameNetworks };
}

export async function setDisplayName(db: Knex, userId: string, displayName: string): Promise<void> {
    await db('users')
        .where({ id: userId })
        .update({ display_name: sanitizeText(displayName) });
}

/** Runs `operation` in a transaction that is serialised with the user's other writes. */
export function runWithUserLock<Result>(
    db: Knex,
    userId: string,
    operation: (trx: Knex.Transaction) => Promise<Result>,
): Promise<Result> {
    return db.transaction(async (trx) => {
        const user = await trx('users').where({ id: userId }).forNoKeyUpdate().first('id');
        if (!user) throw createDeletedAccountError();
        return operation(trx);
    });
}
