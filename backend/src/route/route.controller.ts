import { gzipSync } from 'node:zlib';

import { Controller, Get, NotFoundException, Query, Res } from '@nestjs/common';
import type { Response } from 'express';
import * as v from 'valibot';

import { type RouteQuery, Router } from './router';
import { QueryPipe } from '../common/query.pipe';
import { coordinatePairSchema } from '../common/schemas';

const querySchema = v.object({ from: coordinatePairSchema, to: coordinatePairSchema });

@Controller('route')
export class RouteController {
  constructor(private readonly router: Router) {}

  @Get()
  async getRoute(
    @Query(new QueryPipe(querySchema)) query: RouteQuery,
    @Res() response: Response,
  ): Promise<void> {
    const route = await this.router.findRoute(query);
    if (!route) throw new NotFoundException('No drivable route');

    if (response.req.acceptsEncodings('gzip')) {
      // Faster than the middleware, which makes round trips to the thread pool that routes occupy.
      const body = gzipSync(JSON.stringify(route), { level: 1 });
      response.type('json').set('Content-Encoding', 'gzip').send(body);
    } else {
      response.json(route);
    }
  }
}
