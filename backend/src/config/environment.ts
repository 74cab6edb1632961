import path from 'node:path';

import pickBy from 'lodash/pickBy';
import * as v from 'valibot';

import { createIntegerSchema, describeIssues } from '../common/schemas';

/** npm runs a workspace's scripts in its directory, and records the caller's in `INIT_CWD`. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', userPath);
}

const environmentSchema = v.object({
  DATABASE_URL: v.message(
    v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//), v.url()),
    'must be a postgres:// URL',
  ),
  TILES_DIR: v.pipe(v.string(), v.transform(resolveUserPath)),
  PORT: v.optional(createIntegerSchema(0, 65_535), '3000'),
  RATE_LIMIT_PER_MINUTE: v.optional(createIntegerSchema(1, 10_000_000), '120'),
  TRUSTED_PROXY_COUNT: v.optional(createIntegerSchema(0, 10), '0'),
  STATEMENT_TIMEOUT_MS: v.optional(createIntegerSchema(1, 60_000), '3000'),
  ROUTE_QUEUE_LIMIT: v.optional(createIntegerSchema(0, 10_000), '256'),
  UV_THREADPOOL_SIZE: v.optional(createIntegerSchema(2, 1024), '4'),
  REVIEW_URL_TEMPLATE: v.optional(
    v.message(
      v.pipe(v.string(), v.regex(/^https?:\/\/[^/{}]+\/([^{}]|\{(name|lat|lon)\})*$/), v.url()),
      'must be an http(s) URL with no placeholder other than {name}, {lat} and {lon} after its host',
    ),
  ),
});

export type Environment = v.InferOutput<typeof environmentSchema>;

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const result = v.safeParse(environmentSchema, pickBy(variables), { abortPipeEarly: true });
  if (!result.success) throw new Error(describeIssues(result.issues));
  return result.output;
}
