import { Controller, Get, NotFoundException, Query } from '@nestjs/common';
import type { GeocodeResponse } from '@thereby/contract';
import * as v from 'valibot';

import { parseCoordinateText } from './coordinate-text';
import { Geocoder } from './geocoder';
import { QueryPipe } from '../common/query.pipe';
import { searchTextSchema } from '../common/schemas';

const querySchema = v.object({ q: searchTextSchema });

@Controller('geocode')
export class GeocodeController {
  constructor(private readonly geocoder: Geocoder) {}

  @Get()
  async getLocation(
    @Query(new QueryPipe(querySchema)) { q }: { q: string },
  ): Promise<GeocodeResponse> {
    const location = parseCoordinateText(q) ?? (await this.geocoder.findLocation(q));
    if (!location) throw new NotFoundException('q matches no single location');
    return location;
  }
}
