import type { RouteQuery } from './router';

const MAX_SNAP_METERS = 5000;
// Longer than any great-circle distance, so that no trip is refused for its length.
const MAX_TRIP_METERS = 20_100_000;

/** Valhalla requires every key below, including the limits of services that are not in use. */
export function createValhallaConfig(tileArchivePath: string): object {
  return {
    // Valhalla's log lines can contain positions.
    logging: { type: '' },
    mjolnir: { tile_extract: tileArchivePath },
    loki: {
      actions: ['route'],
      use_connectivity: true,
      service_defaults: {
        search_cutoff: MAX_SNAP_METERS,
        radius: 0,
        minimum_reachability: 50,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {},
    meili: { default: { breakage_distance: 2000 } },
    service_limits: {
      auto: {
        max_distance: MAX_TRIP_METERS,
        max_locations: 2,
        max_matrix_distance: 0,
        max_matrix_location_pairs: 0,
      },
      skadi: { max_shape: 0, min_resample: 0 },
      isochrone: {
        max_contours: 0,
        max_time_contour: 0,
        max_distance: 0,
        max_locations: 0,
        max_distance_contour: 0,
      },
      trace: {
        max_distance: 0,
        max_gps_accuracy: 0,
        max_search_radius: 0,
        max_shape: 0,
        max_alternates: 0,
        max_alternates_shape: 0,
      },
      max_reachability: 100,
      max_radius: 200,
      max_alternates: 0,
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
    },
  };
}

export function createValhallaRequest({ from, to }: RouteQuery): object {
  return { locations: [from, to], costing: 'auto', directions_type: 'none' };
}
