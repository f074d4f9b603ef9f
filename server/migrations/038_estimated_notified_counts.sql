-- Up Migration

-- Earlier releases stored the number of notifications sent. Other jobs, of priority 0, run first.
SELECT graphile_worker.add_job('refreshNotifiedCount', json_build_object('rideId', id), priority := 1)
FROM rides
WHERE visibility = 'public';
