import type { Coordinate, RouteResponse } from '@thereby/contract';

export interface RouteQuery {
  from: Coordinate;
  to: Coordinate;
}

export abstract class Router {
  /** Resolves to `undefined` when no drivable route exists, and rejects on an engine fault. */
  abstract findRoute(query: RouteQuery): Promise<RouteResponse | undefined>;
}
