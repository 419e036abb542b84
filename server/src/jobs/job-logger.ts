import { Logger as NestLogger } from '@nestjs/common';
import { Logger } from 'graphile-worker';

const logger = new NestLogger('JobQueue');

/** Forwards the worker's warnings and errors only. */
export const jobLogger = new Logger(() => (level, message) => {
  if (level === 'error' || level === 'warning') {
    logger.warn(message);
  }
});
