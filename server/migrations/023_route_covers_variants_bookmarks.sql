-- Up Migration

-- The illustration of a curated route, and of its copies. Null for a rider's own route.
ALTER TABLE routes ADD COLUMN cover text;

UPDATE routes
SET cover = CASE
  WHEN slug IN (
    'arakawa', 'awaichi', 'biwaichi', 'fuji-subaru-line', 'fujiichi', 'hamaichi',
    'ishigaki-west-loop', 'lake-yamanaka', 'miura-peninsula', 'norikura-echo-line',
    'ring-ring-road', 'sakurajima-loop', 'shimanami-kaido', 'tamagawa', 'tokapuchi-400',
    'tottori-uminami-road', 'toyama-bay', 'yabitsu-pass'
  ) THEN slug
  ELSE coalesce(tags[1], 'river')
END
FROM curated_routes
WHERE route_id IN (routes.id, routes.source_route_id);

ALTER TABLE routes
  -- {baseRouteId, isReversed, isOutAndBack}. A variant is both a copy and a draft: it belongs to no
  -- ride, and never joins the saved routes.
  ADD COLUMN variant jsonb,
  -- True for a variant and for its copies.
  ADD COLUMN has_reversed_parts boolean NOT NULL DEFAULT false;

CREATE TABLE route_bookmarks (
  user_id uuid NOT NULL REFERENCES profiles,
  route_id uuid NOT NULL REFERENCES curated_routes,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, route_id)
);
CREATE INDEX route_bookmarks_route_id_index ON route_bookmarks (route_id);
