export default `
alter table schools add microsoft_tenant text, add google_domain text;

-- A Microsoft or Google user who has been matched to an account. One for each organisation, so that
-- a newcomer who is given a leaver's address does not inherit their work.
create table identities (
  subject_hash text primary key,
  account_id uuid not null references accounts on delete cascade,
  organisation_hash text not null,
  unique (account_id, organisation_hash)
);

-- Who a provider said this is, kept until a roster matches them.
alter table sessions add claim jsonb;

-- Short-lived steps of a provider's sign-in, each taken once.
create table handovers (
  key_hash text primary key,
  content jsonb not null,
  expires_at timestamptz not null
);

create table email_codes (
  code_hash text primary key,
  student_id uuid not null references students on delete cascade,
  expires_at timestamptz not null
);
create index on email_codes (student_id);

-- A token goes with the session that registered it.
create table device_tokens (
  id uuid primary key default gen_random_uuid(),
  student_id uuid not null references students on delete cascade,
  session_hash text not null unique references sessions on delete cascade,
  token text not null unique,
  platform text not null check (platform in ('ios', 'android', 'web'))
);
create index on device_tokens (student_id);
`;
