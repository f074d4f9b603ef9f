-- Up Migration

ALTER TABLE challenges
  -- Shared by a challenge and its copies in other months.
  ADD COLUMN origin_id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Equal on all the rows of one origin.
  ADD COLUMN repeats_monthly boolean NOT NULL DEFAULT false;

-- Existing copies are identified by title. title_index separates equal titles within a month.
WITH indexed AS (
  SELECT id, sort_index, title,
         row_number() OVER (PARTITION BY month, title ORDER BY sort_index) AS title_index
  FROM challenges
), origins AS (
  SELECT id, first_value(id) OVER (PARTITION BY title, title_index ORDER BY sort_index) AS origin_id
  FROM indexed
)
UPDATE challenges SET origin_id = origins.origin_id FROM origins WHERE origins.id = challenges.id;

CREATE UNIQUE INDEX challenges_origin_id_index ON challenges (origin_id, month);
