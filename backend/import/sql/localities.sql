-- What /geocode resolves first: settlements, neighborhoods and postcodes.
CREATE TABLE localities AS
WITH postcode_addresses AS (
  -- Countries reuse each other's postcodes, so each cluster is a postcode of its own.
  SELECT *,
    ST_ClusterDBSCAN(ST_Point(lon, lat), 0.5, 1) OVER (PARTITION BY postcode_key) AS cluster_id
  FROM (
    SELECT postcode_key, upper(postcode) AS postcode, coalesce(city, municipality) AS town,
      avg(lat) AS lat, avg(lon) AS lon, count(*) AS address_count
    FROM entries
    WHERE kind <> 'street' AND postcode_key <> ''
    GROUP BY 1, 2, 3, round(lat * 10), round(lon * 10)
  ) AS cells
),
features (key, name, postcode, population, geom) AS (
  SELECT name_key, name, NULL, population, geom
  FROM source_localities JOIN text_keys ON text = name
  UNION ALL
  SELECT postcode_key,
    (array_agg(town ORDER BY address_count DESC, town))[1],
    (array_agg(postcode ORDER BY address_count DESC, postcode))[1],
    sum(address_count)::int,
    ST_Point(
      sum(lon * address_count) / sum(address_count),
      sum(lat * address_count) / sum(address_count),
      4326
    )
  FROM postcode_addresses
  GROUP BY postcode_key, cluster_id
)
SELECT key, name, postcode, population, lat, lon, region_code
FROM features, pg_temp.locate_point(geom);

CREATE INDEX ON localities (key);
ANALYZE localities;
