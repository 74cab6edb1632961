import { type DynamicModule, Module } from '@nestjs/common';

import { BusinessDirectory } from './business/business-directory';
import { BusinessController } from './business/business.controller';
import { GeocodeController } from './geocode/geocode.controller';
import { Geocoder } from './geocode/geocoder';
import { HealthProbe } from './health/health-probe';
import { HealthController } from './health/health.controller';
import { NearbySearch } from './nearby/nearby-search';
import { NearbyController } from './nearby/nearby.controller';
import { RouteController } from './route/route.controller';
import { Router } from './route/router';

/** What an entry point hands in. */
export interface Engines {
  geocoder: Geocoder;
  router: Router;
  nearbySearch: NearbySearch;
  businessDirectory: BusinessDirectory;
  healthProbe: HealthProbe;
}

@Module({
  controllers: [
    GeocodeController,
    RouteController,
    NearbyController,
    BusinessController,
    HealthController,
  ],
})
export class AppModule {
  static register(engines: Engines): DynamicModule {
    return {
      module: AppModule,
      providers: [
        { provide: Geocoder, useValue: engines.geocoder },
        { provide: Router, useValue: engines.router },
        { provide: NearbySearch, useValue: engines.nearbySearch },
        { provide: BusinessDirectory, useValue: engines.businessDirectory },
        { provide: HealthProbe, useValue: engines.healthProbe },
      ],
    };
  }
}
