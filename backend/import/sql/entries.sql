-- What /geocode finds inside a town: addresses, named places and points along streets.
CREATE TABLE entries AS
WITH features (kind, is_road, name, house_number, city, postcode, geom) AS (
  SELECT 'address', false, street, house_number, city, postcode, geom FROM source_addresses
  UNION ALL
  SELECT kind, false, name, NULL, city, postcode, ST_PointOnSurface(geom) FROM source_place_names
  UNION ALL
  SELECT 'street', true, name, NULL, NULL, NULL, samples.geom
  FROM source_roads,
    -- The midpoint, or a point every 0.01 degrees of a long way.
    LATERAL (SELECT greatest(ceil(ST_Length(geom) / 0.01), 1)::int AS sample_count) AS sampling,
    LATERAL (
      SELECT ST_LineInterpolatePoint(geom, (index - 0.5) / sample_count) AS geom
      FROM generate_series(1, sample_count) AS index
    ) AS samples
  UNION ALL
  -- Addresses tell a street's city and postcode, and stand in for a street that is not mapped.
  SELECT 'street', false, street, NULL, city, postcode, geom FROM source_addresses
),
keyed_features AS (
  SELECT features.*, location.*, names.name_key, names.base_key, postcodes.postcode_key,
    coalesce(numbers.house_number_key, '') AS house_number_key,
    ST_SnapToGrid(geom, CASE kind WHEN 'street' THEN 0.01 ELSE 0.001 END) AS cell
  FROM features
  JOIN text_keys AS names ON names.text = name
  LEFT JOIN text_keys AS numbers ON numbers.text = house_number
  LEFT JOIN text_keys AS postcodes ON postcodes.text = postcode
  CROSS JOIN pg_temp.locate_point(geom) AS location
),
-- One entry stands for all equal features in a grid cell.
cell_entries AS (
  SELECT kind, base_key, name_key, house_number_key,
    municipality, municipality_id, boundary_keys, region_code,
    (array_agg(name ORDER BY is_road DESC, lat, lon))[1] AS name,
    (array_agg(lat ORDER BY is_road DESC, lat, lon))[1] AS lat,
    (array_agg(lon ORDER BY is_road DESC, lat, lon))[1] AS lon,
    min(house_number) AS house_number,
    mode() WITHIN GROUP (ORDER BY city) AS city,
    mode() WITHIN GROUP (ORDER BY postcode) AS postcode,
    mode() WITHIN GROUP (ORDER BY postcode_key) AS postcode_key,
    -- An address on "Granville" beside the road "Granville Street" is not a second street.
    NOT bool_or(is_road) AND bool_or(bool_or(is_road)) OVER same_base_name AS is_misspelled_road
  FROM keyed_features
  GROUP BY kind, base_key, name_key, house_number_key, cell,
    municipality, municipality_id, boundary_keys, region_code
  WINDOW same_base_name AS (PARTITION BY kind, base_key, cell)
)
SELECT kind, base_key, name_key, house_number_key, name, house_number, lat, lon,
  city, postcode, postcode_key, municipality, municipality_id, boundary_keys, region_code
FROM cell_entries
WHERE NOT is_misspelled_road
ORDER BY base_key, kind, house_number_key, lat;

CREATE INDEX ON entries (base_key, kind, house_number_key, lat, lon);
ANALYZE entries;
