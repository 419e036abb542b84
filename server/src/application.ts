import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { StandardSchemaSerializerInterceptor } from '@nestjs/common';
import { NestFactory, Reflector } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { Logger } from 'nestjs-pino';
import { constants as zlibConstants } from 'node:zlib';
import { AppModule } from './app.module.js';
import { loadServerConfig, type ServerConfig } from './config/server-config.js';
import { migrateDatabase } from './database/migrate.js';
import { bodyLimitsPipe } from './http/body-limits.pipe.js';
import { ProblemFilter } from './http/problem.filter.js';
import { logRequest } from './http/request-logging.js';
import { validationPipe } from './http/validation.pipe.js';
import { serveApiReference } from './integration-api/api-reference.js';
import { JobQueue } from './jobs/job-queue.js';
import { StreamNotifier } from './streams/stream-notifier.js';

const MAX_JSON_BODY_BYTES = 8 * 1024 * 1024;
/** A smaller response fits in three packets, so compressing it costs more time than it saves. */
const MIN_COMPRESSED_BYTES = 4096;
/** For receiving a whole request. Long enough for a photo on a poor link; Fastify's default is none. */
const REQUEST_TIMEOUT_MS = 600_000;

async function registerPlugins(app: NestFastifyApplication, config: ServerConfig): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        'font-src': ["'self'", 'data:'],
        'img-src': ["'self'", 'blob:', 'data:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': config.PUBLIC_URL.startsWith('https:') ? [] : null,
      },
    },
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    brotliOptions: {
      params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 5, [zlibConstants.BROTLI_PARAM_LGWIN]: 20 },
    },
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  await app.register(cookie);
  await app.register(multipart);
}

/** Migrates the database, starts the job worker and listens. Configuration comes from `process.env`. */
export async function startApplication(): Promise<NestFastifyApplication> {
  const config = loadServerConfig();
  await migrateDatabase(config.DATABASE_URL);

  const adapter = new FastifyAdapter({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES ?? false,
  });
  const app = await NestFactory.create<NestFastifyApplication>(AppModule, adapter, {
    bufferLogs: true,
  });
  app.useLogger(app.get(Logger));
  app.useGlobalPipes(bodyLimitsPipe, validationPipe);
  app.useGlobalFilters(new ProblemFilter());
  app.useGlobalInterceptors(new StandardSchemaSerializerInterceptor(app.get(Reflector)));
  const fastify = app.getHttpAdapter().getInstance();
  fastify.addHook('onRequest', logRequest);
  await registerPlugins(app, config);
  serveApiReference(app);

  const notifier = app.get(StreamNotifier);
  // New requests are already refused at `preClose`, so a woken phone cannot start another long poll.
  fastify.addHook('preClose', () => notifier.stopListening());

  await app.init();
  notifier.startListening();
  await app.get(JobQueue).startWorker();
  await app.listen(config.PORT, config.HOST);
  return app;
}
