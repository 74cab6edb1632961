import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { Request, Response } from 'express';

/** Omits `error.message`, in which an engine may quote an address or a position. */
function describeError(error: unknown): string {
  const { name, code, stack = '' } = Object(error) as Partial<NodeJS.ErrnoException>;
  const stackFrames = stack.split('\n').filter((line) => line.startsWith('    at '));
  return [[name, code].join(' ').trim(), ...stackFrames].join('\n');
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    const isExpected = error instanceof HttpException;
    if (!isExpected) {
      this.logger.error(`${http.getRequest<Request>().path} failed: ${describeError(error)}`);
    }
    const statusCode = isExpected ? error.getStatus() : HttpStatus.INTERNAL_SERVER_ERROR;
    const message = isExpected ? error.message : 'Internal server error';
    http.getResponse<Response>().status(statusCode).json({ statusCode, message });
  }
}
