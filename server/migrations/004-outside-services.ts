import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table game_players (
            user_id uuid not null references users on delete cascade,
            network text not null,
            player_id text not null,
            encrypted_refresh_token text,
            friend_ids text[] not null,
            friends_updated_at timestamptz not null default now(),
            -- The scores and achievements that the network has accepted.
            mirrored_values jsonb not null default '{}',
            primary key (user_id, network),
            unique (network, player_id)
        );

        -- Outlives a disconnect, so that a team player id can never claim a second game player id.
        create table game_center_bindings (
            team_player_id text primary key,
            game_player_id text not null unique,
            user_id uuid not null references users on delete cascade
        );
        create index on game_center_bindings (user_id);

        create table health_link_requests (
            user_id uuid primary key references users on delete cascade,
            state_hash text not null,
            encrypted_code_verifier text not null,
            redirect_url text not null,
            expires_at timestamptz not null
        );

        create table health_links (
            token_hash text primary key,
            user_id uuid not null references users on delete cascade,
            encrypted_grant text not null
        );
        create index on health_links (user_id);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw(
        'drop table health_links, health_link_requests, game_center_bindings, game_players',
    );
}
