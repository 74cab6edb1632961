import { Controller, Get, NotFoundException, Query } from '@nestjs/common';
import type { RouteResponse } from '@thereby/contract';
import * as v from 'valibot';

import { type RouteQuery, Router } from './router';
import { QueryPipe } from '../common/query.pipe';
import { coordinatePairSchema } from '../common/schemas';

const querySchema = v.object({ from: coordinatePairSchema, to: coordinatePairSchema });

@Controller('route')
export class RouteController {
  constructor(private readonly router: Router) {}

  @Get()
  async getRoute(@Query(new QueryPipe(querySchema)) query: RouteQuery): Promise<RouteResponse> {
    const route = await this.router.findRoute(query);
    if (!route) throw new NotFoundException('No drivable route');
    return route;
  }
}
