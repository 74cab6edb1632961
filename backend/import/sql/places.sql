-- What /nearby and /business return: one row for each place and category.
CREATE TEMP TABLE ranked_places AS
SELECT source_places.*, name_key, coalesce(category, labels ->> 0) AS kind,
  row_number() OVER (ORDER BY name IS NULL, ST_Area(geom) DESC, id, category) AS rank
FROM source_places
JOIN text_keys ON text = coalesce(name, labels ->> 0);

CREATE INDEX ON ranked_places USING gist (geom);
ANALYZE ranked_places;

-- A place is often mapped twice, as a point and as an outline. The named, larger one stays.
CREATE TEMP TABLE duplicates AS
SELECT duplicate.rank, duplicate.details, min(original.rank) AS original_rank
FROM ranked_places AS duplicate
JOIN ranked_places AS original
  ON original.rank < duplicate.rank
  AND original.kind = duplicate.kind
  AND ST_DWithin(original.geom, duplicate.geom, 0.0002) -- About 20 m
  AND (original.name_key = duplicate.name_key OR duplicate.name IS NULL)
GROUP BY duplicate.rank, duplicate.details;

CREATE TABLE places AS
WITH inherited AS (
  SELECT original_rank AS rank, jsonb_object_agg(key, value) AS details
  FROM duplicates, jsonb_each(details)
  GROUP BY original_rank
)
SELECT id, category, coalesce(name, labels ->> 0) AS name, name_key, labels, merged_details.*,
  lat, lon, ST_Point(lon, lat)::geography AS geog
FROM ranked_places AS place
LEFT JOIN inherited USING (rank)
CROSS JOIN jsonb_to_record(coalesce(inherited.details, '{}') || place.details) AS merged_details (
  house_number text, street text, city text, phone text, website text, opening_hours text
)
CROSS JOIN pg_temp.locate_point(ST_PointOnSurface(geom))
WHERE NOT EXISTS (SELECT FROM duplicates WHERE duplicates.rank = place.rank)
ORDER BY geom;

CREATE INDEX ON places USING gist (category, geog) WHERE category IS NOT NULL;
-- For /business. Given a GiST index on geog alone, the planner would use it for /nearby too, and
-- scan every category.
CREATE INDEX ON places (lat, lon);
ANALYZE places;
