-- Roles belong to the server, not to one database, so another database may have created them or be creating them now.
do $$
declare
  role_name text;
begin
  foreach role_name in array array['expense_tracker_user', 'expense_tracker_system'] loop
    begin
      execute format('create role %I nologin', role_name);
    exception when duplicate_object or unique_violation then
      null;
    end;
    begin
      execute format('grant %I to current_user', role_name);
    exception when unique_violation then
      null;
    end;
  end loop;
end $$;

grant usage on schema public to expense_tracker_user, expense_tracker_system;

-- Gives the system role all rows of a table, and no other role any.
create procedure protect_system_table(table_name regclass) language plpgsql as $$
begin
  execute format('alter table %s enable row level security, force row level security', table_name);
  execute format('grant select, insert, update, delete on %s to expense_tracker_system', table_name);
  execute format('create policy system_rows on %s to expense_tracker_system using (true)', table_name);
end $$;

-- Also gives the user role the rows of the user in app.user_id. After a commit that setting is '', not null.
create procedure protect_user_table(table_name regclass, user_column name default 'user_id') language plpgsql as $$
begin
  call protect_system_table(table_name);
  execute format('grant select, insert, update, delete on %s to expense_tracker_user', table_name);
  execute format(
    $policy$
      create policy own_rows on %s to expense_tracker_user
      using (%I = (select nullif(current_setting('app.user_id', true), '')::uuid))
    $policy$,
    table_name,
    user_column
  );
end $$;

-- Only the owner of the job queue may call graphile_worker.add_job.
create function enqueue_job(job_name text, job_payload json, job_key text, job_priority integer) returns void
language sql security definer set search_path = '' as $$
  select graphile_worker.add_job(job_name, job_payload, job_key => job_key, priority => job_priority);
$$;

revoke execute on function enqueue_job from public;
grant execute on function enqueue_job to expense_tracker_user, expense_tracker_system;
