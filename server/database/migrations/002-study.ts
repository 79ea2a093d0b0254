export default `
create table activity_progress (
  id uuid primary key default gen_random_uuid(),
  student_id uuid not null references students on delete cascade,
  activity_id text not null,
  responses text[] not null,
  state text not null check (state in ('notStarted', 'inProgress', 'complete')),
  updated_at timestamptz not null,
  future_stamp timestamptz,
  unique (student_id, activity_id)
);

create table homework_sets (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  title text not null,
  items jsonb not null,
  due_at timestamptz,
  xp_per_item integer not null check (xp_per_item >= 0),
  assigned_at timestamptz not null
);
create index on homework_sets (school_id);

-- A row here is what gives a set to a student.
create table homework_progress (
  id uuid primary key default gen_random_uuid(),
  student_id uuid not null references students on delete cascade,
  set_id uuid not null references homework_sets on delete cascade,
  marks jsonb not null default '{}',
  unique (student_id, set_id)
);
create index on homework_progress (set_id);

create table comments (
  id uuid primary key default gen_random_uuid(),
  student_id uuid not null references students on delete cascade,
  author_role text not null,
  body text not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on comments (student_id);

alter table students add assignments_seen_at timestamptz;
`;
