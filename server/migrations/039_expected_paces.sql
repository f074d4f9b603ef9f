-- Up Migration

-- The rider's forecast at the ride's start, as domain/expectedPace.js computes it.
ALTER TABLE ride_participants ADD COLUMN expected_pace jsonb;
