import { Controller, Get, NotFoundException, Query } from '@nestjs/common';
import type { BusinessInfo } from '@thereby/contract';
import * as v from 'valibot';

import { BusinessDirectory, type BusinessQuery } from './business-directory';
import { QueryPipe } from '../common/query.pipe';
import { latitudeSchema, longitudeSchema, searchTextSchema } from '../common/schemas';

const querySchema = v.object({ name: searchTextSchema, lat: latitudeSchema, lon: longitudeSchema });

@Controller('business')
export class BusinessController {
  constructor(private readonly directory: BusinessDirectory) {}

  @Get()
  async getBusiness(
    @Query(new QueryPipe(querySchema)) query: BusinessQuery,
  ): Promise<BusinessInfo> {
    const business = await this.directory.findBusiness(query);
    if (!business) throw new NotFoundException('No business matches name at lat, lon');
    return business;
  }
}
