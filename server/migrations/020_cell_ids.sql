-- Up Migration

-- The cells of domain/lineCells.js. Null for a manual entry, and until the jobs below have run.
ALTER TABLE activities ADD COLUMN cell_ids integer[];
ALTER TABLE routes ADD COLUMN cell_ids integer[];
-- The cell_ids of each of packed_activities, in the same order.
ALTER TABLE forecast_inputs ADD COLUMN activity_cell_ids jsonb NOT NULL DEFAULT '[]';

SELECT graphile_worker.add_job('fillRouteCellIds') FROM (SELECT FROM routes LIMIT 1) AS stored;
SELECT graphile_worker.add_job('fillActivityCellIds') FROM (SELECT FROM activities LIMIT 1) AS stored;
