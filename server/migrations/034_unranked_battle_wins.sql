-- Up Migration

-- A battle win over the monthly limit for one rival has no earned points.
ALTER TABLE points_ledger
  DROP CONSTRAINT points_ledger_check2,
  ADD CONSTRAINT points_ledger_earned_reason_check
    CHECK (reason = 'battle_win' OR (earned_points > 0) = (reason = 'challenge'));
