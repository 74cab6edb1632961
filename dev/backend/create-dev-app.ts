import type { NestExpressApplication } from '@nestjs/platform-express';
import { createApp } from '@thereby/backend/config/create-app';
import { TownIndex } from '@thereby/backend/geocode/towns/town-index';

import { FictionalPlaces } from './fictional-places';
import { PhotoServer } from './photos/photo-server';
import { TownGeocoder } from './town-geocoder';
import { TownRouter } from './town-router';

// Parallel browser tests share one client address.
const RATE_LIMIT_PER_MINUTE = 100_000;

/** The real service over stand-in engines that need only Node. */
export async function createDevApp(): Promise<NestExpressApplication> {
  const townIndex = new TownIndex();
  const photoServer = new PhotoServer();
  const places = new FictionalPlaces(photoServer);
  const app = await createApp(
    {
      geocoder: new TownGeocoder(townIndex),
      router: new TownRouter(townIndex),
      nearbySearch: places,
      businessDirectory: places,
      healthProbe: { isHealthy: () => Promise.resolve(true) },
    },
    { rateLimitPerMinute: RATE_LIMIT_PER_MINUTE, trustedProxyCount: 0 },
  );
  app.use(photoServer.createMiddleware());
  return app;
}
