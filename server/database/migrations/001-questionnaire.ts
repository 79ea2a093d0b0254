export default `
create table schools (
  id uuid primary key default gen_random_uuid(),
  slug text not null unique,
  name text not null,
  time_zone text not null,
  licence_active boolean not null default true
);

-- What proves who someone is. It holds nothing readable, and outlives a deleted student.
create table accounts (
  id uuid primary key default gen_random_uuid(),
  email_hash text unique,
  password_hash text,
  deleted boolean not null default false
);

create table students (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null unique references accounts,
  school_id uuid not null references schools,
  email text not null unique,
  display_name text not null,
  year_group text,
  rostered boolean not null default true,
  notifications_enabled boolean not null default false,
  deletion_requested_at timestamptz,
  created_at timestamptz not null default now()
);
create index on students (school_id);

create table sessions (
  token_hash text primary key,
  account_id uuid references accounts on delete cascade,
  auth_method text not null check (auth_method in ('microsoft', 'google', 'password')),
  expires_at timestamptz not null
);
create index on sessions (account_id);

-- In the shape that rate-limiter-flexible reads and writes.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table cycles (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  number integer not null,
  opens_at timestamptz not null,
  closes_at timestamptz not null,
  unique (school_id, number),
  check (opens_at < closes_at)
);

create table responses (
  id uuid primary key default gen_random_uuid(),
  student_id uuid not null references students on delete cascade,
  cycle_id uuid not null references cycles,
  submitted_at timestamptz,
  unique (student_id, cycle_id)
);

create table answers (
  response_id uuid not null references responses on delete cascade,
  item_id text not null,
  value smallint not null check (value between 1 and 5),
  updated_at timestamptz not null,
  future_stamp timestamptz,
  primary key (response_id, item_id)
);

create table reports (
  id uuid primary key default gen_random_uuid(),
  student_id uuid not null references students on delete cascade,
  cycle_id uuid not null references cycles,
  scores jsonb not null,
  coaching_text jsonb not null,
  questions jsonb not null,
  suggestions jsonb not null,
  created_at timestamptz not null,
  unique (student_id, cycle_id)
);
`;
