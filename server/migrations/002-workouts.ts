import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        -- Ids are scoped to their owner. A row with no summary is a tombstone.
        create table workouts (
            user_id uuid not null references users on delete cascade,
            id uuid not null,
            revision integer not null,
            format_version smallint not null,
            summary jsonb,
            compressed_track bytea,
            primary key (user_id, id),
            unique (user_id, revision),
            check ((summary is null) = (compressed_track is null))
        );
        alter table workouts alter compressed_track set storage external;

        create table achievements (
            user_id uuid not null references users on delete cascade,
            code text not null,
            earned_at timestamptz not null,
            utc_offset_min smallint not null,
            workout_id uuid not null,
            primary key (user_id, code)
        );
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table achievements, workouts');
}
