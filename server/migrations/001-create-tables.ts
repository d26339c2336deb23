import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>) {
  await sql`
    create table users (
      id uuid primary key,
      email text not null unique,
      password_hash text,
      display_name text not null,
      share_code text not null unique,
      is_email_confirmed boolean not null default false,
      backed_up_at timestamptz
    );

    create table tokens (
      hash text collate "C" primary key,
      user_id uuid not null references users,
      expires_at timestamptz not null,
      link_verified_at timestamptz
    );
    create index on tokens (user_id);

    create table magic_codes (
      hash text collate "C" primary key,
      email text not null,
      expires_at timestamptz not null
    );

    create unlogged table rate_limits (
      key text collate "C" primary key,
      request_count integer not null,
      expires_at timestamptz not null
    );

    create table friends (
      owner_id uuid references users,
      friend_id uuid references users,
      added_at timestamptz not null default now(),
      primary key (owner_id, friend_id),
      check (owner_id <> friend_id)
    );
    create index on friends (friend_id);

    create table progress_records (
      user_id uuid references users on delete cascade,
      kind text,
      id text collate "C",
      revision bigint not null,
      record json not null,
      primary key (user_id, kind, id)
    );

    create table wordbooks (
      id uuid primary key,
      owner_id uuid references users,
      name text not null,
      version integer not null default 0,
      commit_id uuid not null default gen_random_uuid(),
      grants_version integer not null default 0,
      entry_count integer not null default 0,
      created_at timestamptz not null default now(),
      updated_at timestamptz not null default now()
    );
    create index on wordbooks (owner_id);

    create table grants (
      wordbook_id uuid references wordbooks,
      user_id uuid references users,
      role text not null check (role in ('read', 'edit')),
      primary key (wordbook_id, user_id)
    );
    create index on grants (user_id);

    -- The next three tables are written only under the wordbook's row lock, and a wordbook row is
    -- never deleted. They have no foreign keys: those would add a trigger call to each row of a
    -- bulk write, and would lock a user row after a wordbook row.
    create table commits (
      wordbook_id uuid,
      version integer,
      commit_id uuid not null,
      user_id uuid,
      primary key (wordbook_id, version)
    );
    create index on commits (user_id);

    create table entries (
      wordbook_id uuid,
      id uuid,
      source text not null,
      source_id text,
      headword text not null,
      meaning text not null,
      example text,
      note text,
      position bigint not null,
      created_by uuid,
      updated_at timestamptz not null,
      updated_by uuid,
      version integer not null,
      live_key text collate "C",
      conflict json,
      replacements json,
      last_write json not null,
      primary key (id, wordbook_id),
      -- Checked at the end of each statement, because one batch can swap the keys of two entries.
      unique (live_key, wordbook_id) deferrable
    );
    -- The only index that starts with wordbook_id, so that no look-up by id or key scans a wordbook.
    create index on entries (wordbook_id, version);

    create table mutations (
      wordbook_id uuid,
      mutation_id text collate "C",
      version integer not null,
      batch_index integer not null,
      type text not null,
      outcome text not null,
      updated_at timestamptz not null,
      history_entry_id uuid,
      entry json,
      primary key (wordbook_id, mutation_id)
    );
  `.execute(database);
}
