export const MAX_NEARBY_RADIUS_METERS = 5000;
export const MAX_NEARBY_RESULTS = 20;

/** Applies to `q` of /geocode and `name` of /business. */
export const MAX_SEARCH_TEXT_LENGTH = 200;
