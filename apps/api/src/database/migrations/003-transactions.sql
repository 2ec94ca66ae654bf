-- Keys start with user_id, because foreign and unique keys ignore row-level security. Amounts are unconstrained
-- numeric, which keeps the number of decimals that their currency has.

create table rate_snapshots (
  date date primary key,
  base text not null check (base = 'USD'),
  rates jsonb not null,
  fetched_at timestamptz not null default now()
);
grant select on rate_snapshots to expense_tracker_user;
grant select, insert on rate_snapshots to expense_tracker_system;

create table categories (
  user_id uuid not null references profiles on delete cascade,
  id uuid not null,
  key text,
  name varchar(40) not null,
  name_key text not null,
  kind text not null check (kind in ('income', 'expense')),
  color text not null,
  icon text not null,
  version bigint not null,
  primary key (user_id, id),
  unique (user_id, kind, name_key)
);
call protect_user_table('categories');

create table tags (
  user_id uuid not null references profiles on delete cascade,
  id uuid not null,
  name varchar(30) not null,
  name_key text not null,
  version bigint not null,
  primary key (user_id, id),
  unique (user_id, name_key)
);
call protect_user_table('tags');

create table budgets (
  user_id uuid not null references profiles on delete cascade,
  id uuid not null,
  category_id uuid,
  monthly_amount numeric not null check (monthly_amount > 0),
  currency text not null,
  version bigint not null,
  primary key (user_id, id),
  unique (user_id, category_id),
  foreign key (user_id, category_id) references categories
);
create unique index budgets_overall on budgets (user_id) where category_id is null;
call protect_user_table('budgets');

create table attachments (
  user_id uuid not null references profiles on delete cascade,
  id uuid not null,
  kind text not null check (kind in ('image', 'pdf')),
  document_type text check (document_type in ('receipt', 'invoice', 'statement')),
  storage_key text not null,
  thumbnail_storage_key text,
  size_bytes integer not null,
  primary key (user_id, id)
);
call protect_user_table('attachments');

create table transactions (
  user_id uuid not null references profiles on delete cascade,
  id uuid not null,
  type text not null check (type in ('income', 'expense')),
  is_refund boolean not null,
  amount numeric not null check (amount > 0 and amount < 1e12),
  currency text not null,
  tax_amount numeric check (tax_amount between 0 and amount),
  charged_amount numeric check (charged_amount > 0 and charged_amount < 1e12),
  charged_currency text check ((charged_currency is null) = (charged_amount is null)),
  rate_to_home numeric(36, 18) not null check (rate_to_home > 0),
  rate_date date not null,
  is_rate_estimated boolean not null,
  amount_home numeric not null,
  date date not null,
  merchant varchar(80) not null,
  merchant_key text not null,
  category_id uuid not null,
  note varchar(500) not null,
  -- The normalised merchant and note, in which the assistant finds keywords.
  search_key text not null,
  attachment_id uuid,
  source text not null check (source in ('manual', 'receipt', 'pdf', 'voice', 'chat', 'csv')),
  version bigint not null,
  created_at timestamptz not null default clock_timestamp(),
  updated_at timestamptz not null default clock_timestamp(),
  primary key (user_id, id),
  foreign key (user_id, category_id) references categories,
  foreign key (user_id, attachment_id) references attachments
);
-- "is not null" is always true, but restricts an index to queries that compare that column. For a user who is missing
-- from its statistics, the planner would otherwise use these for lookups by id, each scanning all of the user's rows.
create index transactions_by_version on transactions (user_id, version, id) where version is not null;
create index transactions_by_date on transactions (user_id, date) where date is not null;
create index transactions_by_attachment on transactions (user_id, attachment_id) where attachment_id is not null;
create index transactions_with_estimated_rate on transactions (date, user_id) where is_rate_estimated;
call protect_user_table('transactions');

create table transaction_tags (
  user_id uuid not null,
  transaction_id uuid not null,
  tag_id uuid not null,
  primary key (user_id, transaction_id, tag_id),
  foreign key (user_id, transaction_id) references transactions on delete cascade,
  foreign key (user_id, tag_id) references tags on delete cascade
);
call protect_user_table('transaction_tags');

create table tombstones (
  user_id uuid not null references profiles on delete cascade,
  type text not null check (type in ('transaction', 'category', 'tag', 'budget', 'rule')),
  id uuid not null,
  -- The category, tag or rule that a later reference to id resolves to.
  replacement_id uuid,
  -- True when id was not deleted by the user but merged into replacement_id, its duplicate.
  is_merged boolean not null default false,
  version bigint not null,
  primary key (user_id, type, id)
);
create index tombstones_by_version on tombstones (user_id, version, id) where version is not null;
call protect_user_table('tombstones');

create table mutation_results (
  user_id uuid not null references profiles on delete cascade,
  id uuid not null,
  -- Null for an applied mutation.
  error text,
  primary key (user_id, id)
);
call protect_user_table('mutation_results');
