import { PostgisBusinessDirectory } from './business/postgis-business-directory';
import { getErrorMessage } from './common/get-error-message';
import { createApp } from './config/create-app';
import { parseEnvironment } from './config/environment';
import { Database } from './database/database';
import { readDataset } from './database/dataset';
import { GeocodeRepository } from './geocode/addresses/geocode.repository';
import { PostgisGeocoder } from './geocode/addresses/postgis-geocoder';
import { TownIndex } from './geocode/towns/town-index';
import { DatasetHealthProbe } from './health/dataset-health-probe';
import { PostgisNearbySearch } from './nearby/postgis-nearby-search';
import { RouteQueue } from './route/route-queue';
import { TileArchive } from './route/tile-archive';
import { ValhallaRouter } from './route/valhalla-router';

const SHUTDOWN_TIMEOUT_MS = 10_000;

async function startServer(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const database = new Database(environment.DATABASE_URL, environment.STATEMENT_TIMEOUT_MS);
  const tileArchive = new TileArchive(environment.TILES_DIR, await readDataset(database));
  // Valhalla runs on libuv's thread pool. One thread stays free for compression and DNS.
  const routeQueue = new RouteQueue(
    environment.UV_THREADPOOL_SIZE - 1,
    environment.ROUTE_QUEUE_LIMIT,
  );
  const router = new ValhallaRouter(tileArchive, routeQueue);
  await router.assertReady();

  const townIndex = new TownIndex();
  const app = await createApp(
    {
      geocoder: new PostgisGeocoder(new GeocodeRepository(database), townIndex),
      router,
      nearbySearch: new PostgisNearbySearch(database, townIndex),
      businessDirectory: new PostgisBusinessDirectory(
        database,
        townIndex,
        environment.REVIEW_URL_TEMPLATE,
      ),
      healthProbe: new DatasetHealthProbe(database, tileArchive),
    },
    {
      rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    },
  );

  async function stopServer(): Promise<void> {
    setTimeout(() => app.getHttpServer().closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    await app.close();
    await database.close();
  }

  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await app.listen(environment.PORT);
  console.log(`Listening on ${await app.getUrl()}`);
  void stopSignal.then(stopServer);
}

startServer().catch((error: unknown) => {
  console.error(`Cannot start: ${getErrorMessage(error)}`);
  process.exit(1);
});
