import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table users (
            id uuid primary key default gen_random_uuid(),
            email text not null unique,
            display_name text not null,
            friend_code text not null unique,
            created_at timestamptz not null default now()
        );

        create table sign_in_codes (
            email_hash text primary key,
            code_hash text not null,
            attempt_count integer not null,
            expires_at timestamptz not null
        );

        create table sessions (
            token_hash text primary key,
            user_id uuid not null references users on delete cascade,
            renewed_at timestamptz not null default now()
        );
        create index on sessions (user_id);

        -- A friendship is two rows, one for each direction.
        create table friendships (
            user_id uuid not null references users on delete cascade,
            friend_id uuid not null references users on delete cascade,
            primary key (user_id, friend_id)
        );
        create index on friendships (friend_id);

        create table feedback (
            id uuid primary key,
            user_id uuid references users on delete cascade,
            text text not null,
            log text,
            created_at timestamptz not null
        );
        create index on feedback (user_id);

        -- The layout that rate-limiter-flexible expects.
        create table rate_limits (
            key varchar(255) primary key,
            points integer not null default 0,
            expire bigint
        );
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table rate_limits, feedback, friendships, sessions, sign_in_codes, users');
}
