import { HttpStatus } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';

import { AppModule, type Engines } from '../app.module';
import { ErrorFilter } from '../common/error.filter';

export interface HttpOptions {
  /** Requests that one client address may make in a minute. */
  rateLimitPerMinute: number;
  /** Number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
}

// Responses reveal where a user is and where they are going.
const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** The one set-up that the server, the dev entry and the tests share. */
export async function createApp(
  engines: Engines,
  options: HttpOptions,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(engines), {
    bodyParser: false,
    logger: ['fatal', 'error', 'warn'],
  });
  app.set('trust proxy', options.trustedProxyCount);
  app.set('etag', false);
  // The API is public, read-only and has no credentials, so any origin may call it.
  app.enableCors({ methods: 'GET' });
  app.use(
    helmet(),
    forbidCaching,
    rateLimit({
      windowMs: 60_000,
      limit: options.rateLimitPerMinute,
      skip: (request) => request.path === '/health',
      message: { statusCode: HttpStatus.TOO_MANY_REQUESTS, message: 'Rate limit exceeded' },
    }),
    compression(),
  );
  app.useGlobalFilters(new ErrorFilter());
  return app;
}
