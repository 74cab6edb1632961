import type { RouteResponse } from '@thereby/contract';
import { Actor } from '@valhallajs/valhallajs';
import * as v from 'valibot';

import { toRouteLine } from './route-line';
import type { RouteQueue } from './route-queue';
import type { RouteQuery, Router } from './router';
import type { TileArchive } from './tile-archive';
import { createValhallaConfig, createValhallaRequest } from './valhalla-config';

const responseSchema = v.object({
  trip: v.object({
    /** `length` is in kilometers and `time` in seconds. */
    summary: v.object({ length: v.number(), time: v.number() }),
    legs: v.tuple([v.object({ shape: v.string() })]),
  }),
});

// 170: unconnected regions. 171: no road near a location. 442: no path.
const noRouteErrorSchema = v.object({ code: v.picklist([170, 171, 442]) });

/** Loads a native module that some platforms lack, so only the production entry imports it. */
export class ValhallaRouter implements Router {
  private readonly actor: Actor;

  constructor(
    private readonly tileArchive: TileArchive,
    private readonly queue: RouteQueue,
  ) {
    this.actor = new Actor(createValhallaConfig(tileArchive.path));
  }

  /** Rejects when the tiles are missing or Valhalla cannot initialize. */
  async assertReady(): Promise<void> {
    await this.tileArchive.assertIntact();
    await this.actor.status({});
  }

  async findRoute(query: RouteQuery): Promise<RouteResponse | undefined> {
    try {
      const response = await this.queue.runJob(() =>
        this.actor.route(createValhallaRequest(query)),
      );
      const { summary, legs } = v.parse(responseSchema, response).trip;
      const distanceMeters = Math.round(summary.length * 1000);
      return {
        distanceMeters,
        durationSec: Math.round(summary.time),
        polyline: toRouteLine(legs[0].shape, distanceMeters),
      };
    } catch (error) {
      if (!v.is(noRouteErrorSchema, error)) throw error;
      // Valhalla reports missing tiles with the same codes, and that is a fault.
      await this.tileArchive.assertIntact();
      return undefined;
    }
  }
}
