create table passkeys (
  user_id uuid not null references profiles on delete cascade,
  id uuid not null,
  -- Base64url, as the authenticator reports it.
  credential_id text not null unique,
  public_key bytea not null,
  -- The signature counter. Passkeys that sync between devices always report 0.
  counter bigint not null,
  name text not null,
  created_at timestamptz not null default now(),
  last_used_at timestamptz,
  primary key (user_id, id)
);
call protect_user_table('passkeys');

create table passkey_challenges (
  challenge text primary key,
  -- The user who is adding a passkey. Null for a sign-in.
  user_id uuid references profiles on delete cascade,
  expires_at timestamptz not null
);
call protect_system_table('passkey_challenges');

-- graphile_worker.remove_job keeps the payload of a running job, so the rows are deleted directly.
create function delete_user_jobs(user_id uuid) returns void
language sql security definer set search_path = '' as $$
  delete from graphile_worker._private_jobs where payload ->> 'userId' = user_id::text;
$$;

revoke execute on function delete_user_jobs from public;
grant execute on function delete_user_jobs to expense_tracker_system;
