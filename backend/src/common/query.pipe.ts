import { BadRequestException, type PipeTransform } from '@nestjs/common';
import * as v from 'valibot';

import { describeIssues } from './schemas';

/** Parses a query string with `schema`, or responds with a 400 that names each bad parameter. */
export class QueryPipe<Output> implements PipeTransform<unknown, Output> {
  constructor(private readonly schema: v.GenericSchema<unknown, Output>) {}

  transform(query: unknown): Output {
    const result = v.safeParse(this.schema, query, { abortPipeEarly: true });
    if (!result.success) throw new BadRequestException(describeIssues(result.issues));
    return result.output;
  }
}
