import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table scores (
            user_id uuid not null references users on delete cascade,
            workout_id uuid not null,
            distance_m integer not null,
            best_5k_s integer,
            best_10k_s integer,
            primary key (user_id, workout_id)
        );

        -- Lower is better on every board: sort_key is a time, or a negated distance.
        -- A bucket spans 1% of the value, and buckets have the same order as sort keys.
        create table board_entries (
            user_id uuid not null references users on delete cascade,
            board text not null,
            sort_key bigint not null,
            bucket integer not null generated always as (
                floor(sign(sort_key::float8) * ln(1 + abs(sort_key::float8)) * 100)
            ) stored,
            primary key (user_id, board)
        );
        create index on board_entries (board, bucket, sort_key, user_id);

        -- A rank sums these counts, so it never scans every better entry.
        create table board_buckets (
            board text not null,
            bucket integer not null,
            entry_count integer not null,
            primary key (board, bucket)
        ) with (fillfactor = 70);

        create function update_board_buckets() returns trigger language plpgsql as $$
        begin
            -- Concurrent writers would otherwise lock buckets in different orders and deadlock.
            perform pg_advisory_xact_lock(hashtext('board_buckets'));
            if tg_op <> 'INSERT' then
                update board_buckets b set entry_count = b.entry_count - removed.entry_count
                from (select board, bucket, count(*) entry_count from old_rows group by 1, 2) removed
                where (b.board, b.bucket) = (removed.board, removed.bucket);
            end if;
            if tg_op <> 'DELETE' then
                insert into board_buckets select board, bucket, count(*) from new_rows group by 1, 2
                on conflict (board, bucket)
                do update set entry_count = board_buckets.entry_count + excluded.entry_count;
            end if;
            return null;
        end $$;

        create trigger count_inserts after insert on board_entries
            referencing new table as new_rows execute function update_board_buckets();
        create trigger count_updates after update on board_entries
            referencing old table as old_rows new table as new_rows
            execute function update_board_buckets();
        create trigger count_deletes after delete on board_entries
            referencing old table as old_rows execute function update_board_buckets();
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw(`
        drop table board_buckets, board_entries, scores;
        drop function update_board_buckets;
    `);
}
