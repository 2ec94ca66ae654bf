-- Tokens and cursors carry this value. The restore procedure changes it, so a restored backup is never mistaken for
-- the deletion of the accounts and rows that it lacks.
create table database_epoch (epoch uuid primary key);
insert into database_epoch values (gen_random_uuid());
grant select on database_epoch to expense_tracker_user, expense_tracker_system;

-- The plan and proUntil are derived on each read, from trial_ends_at and subscriptions.
create table profiles (
  id uuid primary key,
  -- The verified email address.
  auth_subject text not null unique,
  home_currency text not null,
  is_onboarded boolean not null default false,
  business_name text not null default '',
  trial_ends_at timestamptz not null,
  -- Every writer increments this counter and stamps its rows with the result.
  version bigint not null default 0,
  -- The version of the last home currency change. A cursor from before it starts a full download.
  reset_version bigint not null default 0,
  created_at timestamptz not null default now()
);
call protect_user_table('profiles', 'id');

create table sessions (
  user_id uuid not null references profiles on delete cascade,
  id uuid not null,
  expires_at timestamptz not null,
  primary key (user_id, id)
);
call protect_user_table('sessions');

-- Numbers the requests for a subscription's state, so that a slow response cannot overwrite that of a later request.
create sequence subscription_fetch_numbers;
grant usage on subscription_fetch_numbers to expense_tracker_system;

create table subscriptions (
  user_id uuid not null references profiles on delete cascade,
  id uuid not null,
  -- The store and its own reference, such as "app-store:2000000123".
  provider_ref text not null unique,
  status text not null check (status in ('active', 'past_due', 'canceled')),
  period text not null check (period in ('month', 'year')),
  current_period_end timestamptz not null,
  fetch_number bigint not null default 0,
  primary key (user_id, id)
);
call protect_user_table('subscriptions');

-- An address has one valid code: requesting another replaces it.
create table sign_in_codes (
  email text primary key,
  code_hash bytea not null,
  attempt_count integer not null,
  expires_at timestamptz not null
);
call protect_system_table('sign_in_codes');

create table rate_limit_windows (
  -- A user id, an email address or an IP address.
  subject text not null,
  limit_name text not null,
  request_count integer not null,
  ends_at timestamptz not null,
  primary key (subject, limit_name)
);
call protect_system_table('rate_limit_windows');
