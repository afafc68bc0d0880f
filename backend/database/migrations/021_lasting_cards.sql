-- A card whose cause is gone is hidden and earns no points. It keeps its cheers, since it may come back.
-- A PR's card stands for a movement, kind and day, and so passes from one entry of that day to another.
ALTER TABLE feed_items
  ADD withdrawn boolean NOT NULL DEFAULT false,
  ADD pr_key text COLLATE "C",
  DROP CONSTRAINT feed_items_pr_entry_id_fkey,
  ADD FOREIGN KEY (pr_entry_id) REFERENCES scoring_prs ON DELETE SET NULL;

UPDATE feed_items f SET pr_key = concat_ws('/', p.movement_id, p.kind, to_char(p.date, 'YYYY-MM-DD'))
FROM scoring_prs p WHERE p.entry_id = f.pr_entry_id;
