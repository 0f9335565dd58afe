-- The register adds up years of GST from this index, without reading the receipts themselves.
alter table receipts
  add tax_base bigint generated always as ((contents->'tax'->'base')::bigint) stored,
  add tax_cgst bigint generated always as ((contents->'tax'->'cgst')::bigint) stored,
  add tax_sgst bigint generated always as ((contents->'tax'->'sgst')::bigint) stored;

drop index receipts_issued_at_idx;
create index on receipts (issued_at) include (payment_id, project_id, tax_base, tax_cgst, tax_sgst);
