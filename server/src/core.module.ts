import { Global, Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { LoggerModule } from 'nestjs-pino';
import { serverConfig, type ServerConfig } from './config/server-config.js';
import { Database } from './database/database.js';
import { HealthController } from './health/health.controller.js';
import { JobQueue } from './jobs/job-queue.js';
import { Mailer } from './mail/mailer.js';
import { RateLimiter } from './rate-limits/rate-limiter.js';
import { StreamNotifier } from './streams/stream-notifier.js';
import { StreamWriter } from './streams/stream-writer.js';

const providers = [Database, JobQueue, Mailer, RateLimiter, StreamNotifier, StreamWriter];

/** The infrastructure that every feature module can inject. */
@Global()
@Module({
  imports: [
    ConfigModule.forRoot({ isGlobal: true, ignoreEnvFile: true, load: [serverConfig] }),
    LoggerModule.forRootAsync({
      inject: [serverConfig.KEY],
      useFactory: (config: ServerConfig) => ({
        pinoHttp: { level: config.LOG_LEVEL },
        // `logRequest` replaces the middleware, whose AsyncLocalStorage slows down every promise.
        forRoutes: [],
      }),
    }),
  ],
  controllers: [HealthController],
  providers,
  exports: providers,
})
export class CoreModule {}
