-- One upload or message. The device generates id, so a repeated upload creates nothing.
create table batches (
  user_id uuid not null references profiles on delete cascade,
  id uuid not null,
  source text not null check (source in ('receipt', 'pdf', 'voice', 'chat', 'csv')),
  time_zone text not null,
  locale text not null,
  created_at timestamptz not null default now(),
  -- The remaining columns are erased when the batch's last open draft is saved or discarded.
  file_name text,
  -- A transcript or a typed message, with an upper bound for the confidence of its amounts.
  message jsonb,
  -- A recording or a CSV file, until it has been read.
  temporary_storage_key text,
  -- The user's answers about date order and decimal separator. A password is never stored.
  format_options jsonb,
  balance_check jsonb,
  primary key (user_id, id)
);
call protect_user_table('batches');

create table drafts (
  user_id uuid not null,
  id uuid not null,
  batch_id uuid not null,
  row_index integer not null,
  status text not null check (status in ('processing', 'ready', 'failed', 'saved', 'discarded')),
  fields jsonb,
  error text,
  error_code text,
  attachment_id uuid,
  -- A processing draft past its deadline reads as failed. The job of a killed worker stays locked for hours.
  deadline timestamptz not null,
  primary key (user_id, id),
  unique (user_id, batch_id, row_index),
  foreign key (user_id, batch_id) references batches on delete cascade,
  -- Deferred, because deleting a profile reaches attachments before it reaches drafts through batches.
  foreign key (user_id, attachment_id) references attachments deferrable initially deferred
);
create index drafts_by_status on drafts (user_id, status);
create index drafts_by_attachment on drafts (user_id, attachment_id) where attachment_id is not null;
call protect_user_table('drafts');
