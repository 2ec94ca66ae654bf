-- The X-Time-Zone of the user's latest sync. It decides when an occurrence is due.
alter table profiles add column time_zone text not null default 'UTC';

create table recurring_rules (
  user_id uuid not null references profiles on delete cascade,
  id uuid not null,
  type text not null check (type in ('income', 'expense')),
  is_refund boolean not null,
  amount numeric not null check (amount > 0 and amount < 1e12),
  currency text not null,
  tax_amount numeric check (tax_amount between 0 and amount),
  merchant varchar(80) not null,
  category_id uuid not null,
  -- Can name a deleted tag, which an occurrence omits.
  tag_ids uuid[] not null,
  note varchar(500) not null,
  frequency text not null check (frequency in ('weekly', 'monthly', 'quarterly', 'yearly')),
  day_of_month integer not null check (day_of_month between 1 and 31),
  next_date date not null,
  last_date date check (last_date < next_date),
  is_paused boolean not null,
  version bigint not null,
  primary key (user_id, id),
  foreign key (user_id, category_id) references categories
);
create index recurring_rules_by_next_date on recurring_rules (next_date) where not is_paused;
call protect_user_table('recurring_rules');

-- Not a foreign key: deleting a rule leaves its occurrences unchanged.
alter table transactions add column recurring_rule_id uuid;
