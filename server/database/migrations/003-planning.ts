export default `
create table tasks (
  id text primary key,
  student_id uuid not null references students on delete cascade,
  deleted boolean not null,
  title text,
  due_at timestamptz,
  dimension text check (dimension in ('V', 'E', 'S', 'P', 'A')),
  done boolean,
  updated_at timestamptz not null,
  future_stamp timestamptz,
  check (deleted = (title is null))
);
create index on tasks (student_id);

create table revision_topics (
  id text primary key,
  student_id uuid not null references students on delete cascade,
  deleted boolean not null,
  subject text,
  topic text,
  confidence smallint check (confidence between 1 and 5),
  last_reviewed_at date,
  updated_at timestamptz not null,
  future_stamp timestamptz,
  check (deleted = (topic is null))
);
create index on revision_topics (student_id);
`;
