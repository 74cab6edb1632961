import { getDistanceMeters } from '@thereby/backend/common/geometry';
import type { Town, TownIndex } from '@thereby/backend/geocode/towns/town-index';
import type { RouteQuery, Router } from '@thereby/backend/route/router';
import type { Coordinate, RouteResponse } from '@thereby/contract';
import Delaunator from 'delaunator';
import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import createGraph, { type Graph } from 'ngraph.graph';
import { nba, type PathFinder } from 'ngraph.path';

// Long enough for a desert, too short for an ocean.
const MAX_LINK_METERS = 250_000;
// Every point on a link is this close to a town, so a route can start anywhere on another.
const MAX_SNAP_METERS = MAX_LINK_METERS / 2 + 1000;

// The first part of a trip is driven at 50 km/h, the rest at 105 km/h.
const URBAN_METERS = 15_000;
const URBAN_METERS_PER_SECOND = 50 / 3.6;
const HIGHWAY_METERS_PER_SECOND = 105 / 3.6;

function toMercatorPoint({ lat, lon }: Coordinate): [number, number] {
  return [(lon * Math.PI) / 180, Math.asinh(Math.tan((lat * Math.PI) / 180))];
}

/** Links neighboring towns by the two shorter sides of each Delaunay triangle. */
function buildTownGraph(towns: readonly Town[]): Graph<Town, number> {
  const graph = createGraph<Town, number>();
  towns.forEach((town, index) => graph.addNode(index, town));

  const { triangles } = Delaunator.from(towns.map(toMercatorPoint));
  for (const corners of chunk(triangles, 3)) {
    const sides = corners.map((fromId, cornerIndex) => {
      const toId = corners[(cornerIndex + 1) % 3] as number;
      return {
        fromId,
        toId,
        meters: getDistanceMeters(towns[fromId] as Town, towns[toId] as Town),
      };
    });
    for (const { fromId, toId, meters } of sortBy(sides, 'meters').slice(0, 2)) {
      if (meters <= MAX_LINK_METERS && !graph.hasLink(toId, fromId)) {
        graph.addLink(fromId, toId, meters);
      }
    }
  }
  return graph;
}

function measureRoute(polyline: Coordinate[]): RouteResponse {
  const meters = sum(
    polyline.map((point, index) => getDistanceMeters(polyline[index - 1] ?? point, point)),
  );
  const urbanMeters = Math.min(meters, URBAN_METERS);
  const seconds =
    urbanMeters / URBAN_METERS_PER_SECOND + (meters - urbanMeters) / HIGHWAY_METERS_PER_SECOND;
  return { distanceMeters: Math.round(meters), durationSec: Math.round(seconds), polyline };
}

/** Approximates roads with straight links from town to town. */
export class TownRouter implements Router {
  private readonly pathFinder: PathFinder<Town>;

  constructor(private readonly townIndex: TownIndex) {
    this.pathFinder = nba(buildTownGraph(townIndex.towns), {
      distance: (_from, _to, link) => link.data,
      heuristic: (from, to) => getDistanceMeters(from.data, to.data),
    });
  }

  findRoute({ from, to }: RouteQuery): Promise<RouteResponse | undefined> {
    const towns = this.findTownPath(from, to);
    if (towns.length === 0) return Promise.resolve(undefined);

    // The requested points replace the towns that they snapped to.
    const viaPoints = towns.slice(1, -1).map(({ lat, lon }) => ({ lat, lon }));
    return Promise.resolve(measureRoute([from, ...viaPoints, to]));
  }

  private findTownPath(from: Coordinate, to: Coordinate): Town[] {
    const startTown = this.townIndex.findNearestTown(from, MAX_SNAP_METERS);
    const endTown = this.townIndex.findNearestTown(to, MAX_SNAP_METERS);
    if (!startTown || !endTown) return [];
    if (startTown === endTown) return [startTown];

    const { towns } = this.townIndex;
    // ngraph.path lists the nodes from the end to the start.
    return this.pathFinder
      .find(towns.indexOf(startTown), towns.indexOf(endTown))
      .map((node) => node.data)
      .reverse();
  }
}
