-- The {weekday, time} pairs of its weekdays and times that a series does not have.
ALTER TABLE class_series ADD COLUMN exceptions json NOT NULL DEFAULT '[]';
