create table assistant_messages (
  user_id uuid not null references profiles on delete cascade,
  id uuid not null,
  role text not null check (role in ('user', 'assistant')),
  text text not null,
  period_from date,
  period_to date,
  created_at timestamptz not null default clock_timestamp(),
  primary key (user_id, id)
);
call protect_user_table('assistant_messages');
