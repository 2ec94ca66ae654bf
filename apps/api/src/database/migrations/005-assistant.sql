create table assistant_messages (
  user_id uuid not null references profiles on delete cascade,
  id uuid not null,
  -- Orders the thread. A question and its reply can have the same created_at.
  sequence_number bigint generated always as identity,
  role text not null check (role in ('user', 'assistant')),
  text text not null,
  period_from date,
  period_to date,
  -- The other fields of a reply: its kind, figure, filter, chart and suggestions.
  details jsonb check ((details is not null) = (role = 'assistant')),
  -- The query that a reply answers, which a follow-up question modifies.
  query jsonb,
  created_at timestamptz not null default clock_timestamp(),
  primary key (user_id, id)
);
create index assistant_messages_in_order on assistant_messages (user_id, sequence_number);
call protect_user_table('assistant_messages');
