-- A refund form sent twice carries the same key.
alter table refunds add column request_key uuid constraint refunds_key_once unique;

create index on allocations (payment_id);
create index on receipts (project_id, issued_at);
create index payments_by_day_received on payments (received_on) where status = 'succeeded';
create index dues_bills_by_period on dues (period) where kind = 'bill';
create index dues_not_covered on dues (kind, due_date) where paid_amount < amount + late_fee;
create index if not exists bookings_by_unit on bookings (unit_id);
