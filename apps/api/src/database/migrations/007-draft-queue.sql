-- Set while the draft's job waits in the queue. Running workers postpone the deadline of such a draft.
alter table drafts add column queued_at timestamptz;
create index drafts_in_queue on drafts (queued_at) where status = 'processing';
