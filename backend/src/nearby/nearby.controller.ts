import { Controller, Get, Query } from '@nestjs/common';
import {
  CATEGORIES,
  MAX_NEARBY_RADIUS_METERS,
  MAX_NEARBY_RESULTS,
  type Place,
} from '@thereby/contract';
import * as v from 'valibot';

import { type NearbyQuery, NearbySearch } from './nearby-search';
import { QueryPipe } from '../common/query.pipe';
import { createIntegerSchema, latitudeSchema, longitudeSchema } from '../common/schemas';

const querySchema = v.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  category: v.picklist(CATEGORIES, `must be one of ${CATEGORIES.join(', ')}`),
  radius: v.optional(
    createIntegerSchema(1, MAX_NEARBY_RADIUS_METERS),
    String(MAX_NEARBY_RADIUS_METERS),
  ),
  limit: v.optional(createIntegerSchema(1, MAX_NEARBY_RESULTS), String(MAX_NEARBY_RESULTS)),
});

@Controller('nearby')
export class NearbyController {
  constructor(private readonly search: NearbySearch) {}

  @Get()
  getPlaces(@Query(new QueryPipe(querySchema)) query: NearbyQuery): Promise<Place[]> {
    return this.search.findPlaces(query);
  }
}
