CREATE EXTENSION IF NOT EXISTS postgis;
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- The operator fills this table. Imports create it and never change its rows.
CREATE TABLE IF NOT EXISTS public.business_reviews (
  place_id text PRIMARY KEY CHECK (place_id ~ '^(node|way|relation)/\d+$'),
  rating numeric(2, 1) CHECK (rating BETWEEN 0 AND 5),
  review_count integer CHECK (review_count >= 0),
  price text,
  photo_urls text[] CHECK (array_ndims(photo_urls) = 1),
  review_url text CHECK (review_url ~ '^https?://')
);
