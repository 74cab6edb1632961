-- Small pieces make point-in-polygon tests fast.
CREATE TEMP TABLE boundary_pieces AS
SELECT id, name, admin_level, region_code, ST_Subdivide(geom, 64) AS geom,
  -- Levels below 5 are countries and states. A province that is named after a municipality
  -- inside it does not stand for that town either.
  CASE WHEN admin_level >= 8 OR (admin_level >= 5 AND NOT EXISTS (
    SELECT FROM source_boundaries AS municipality
    WHERE municipality.admin_level = 8 AND municipality.name = boundary.name
      AND municipality.geom @ boundary.geom
  )) THEN name_key END AS town_key
FROM source_boundaries AS boundary
JOIN text_keys ON text = name;

CREATE INDEX ON boundary_pieces USING gist (geom);
ANALYZE boundary_pieces;

CREATE TABLE municipalities AS SELECT id, geom FROM boundary_pieces WHERE admin_level = 8;
CREATE INDEX ON municipalities USING gist (geom);
ANALYZE municipalities;

CREATE FUNCTION pg_temp.locate_point(location geometry)
RETURNS TABLE (
  lat float8, lon float8,
  municipality text, municipality_id text, boundary_keys text[], region_code text
)
LANGUAGE sql STABLE AS $$
  SELECT
    round(ST_Y(location)::numeric, 6)::float8,
    round(ST_X(location)::numeric, 6)::float8,
    min(name) FILTER (WHERE admin_level = 8),
    min(id) FILTER (WHERE admin_level = 8),
    -- People leave out the title in "Greater London" or "City of Albany".
    array_remove('{}' || array_agg(town_key) || array_agg(
      regexp_replace(town_key, '^(greater|(city|town|village) of|stadt|\w*gemeinde) | city$', '')
    ), NULL),
    -- A state's code sorts after its country's.
    max(region_code) FILTER (WHERE admin_level <= 4)
  FROM boundary_pieces
  WHERE ST_Intersects(geom, location)
$$;
