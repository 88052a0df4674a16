/**
 * A household can forget its oldest tombstones. Receipts lose their copies of deleted types, whose
 * authors may have deleted their accounts since, and one erasure clears those from the files.
 */
export const STORAGE_BOUNDS = `
  alter table households add column forgotten_until integer;

  update edit_receipts set previous = null
    where previous != 'null'
      and record in (select 'type ' || id from garbage_types where document is null);
  insert into pending_erasures (log_emptied) select 0 where changes() > 0;
`;
