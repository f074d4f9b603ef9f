-- Up Migration

-- True for the route of a deleted organiser's ride, whose line is reduced to the meeting point.
ALTER TABLE routes ADD COLUMN is_line_erased boolean NOT NULL DEFAULT false;

SELECT graphile_worker.add_job('anonymizeRides', json_build_object('organiserId', id))
FROM profiles
WHERE deleted_at IS NOT NULL AND id IN (SELECT organiser_id FROM rides);
