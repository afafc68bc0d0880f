ALTER TABLE users
  ADD COLUMN clock text NOT NULL DEFAULT '24h' CHECK (clock IN ('24h', '12h')),
  ADD COLUMN date_order text NOT NULL DEFAULT 'day_first' CHECK (date_order IN ('day_first', 'month_first'));
