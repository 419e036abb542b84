import type { FactoryProvider } from '@nestjs/common';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { resolve } from 'node:path';
import { serverConfig, type ServerConfig } from '../config/server-config.js';

/** The AWS SDK has no timeout by default. */
const S3_TIMEOUT_MS = 60_000;

async function createDisk(config: ServerConfig): Promise<Disk> {
  if (!config.S3_BUCKET) {
    return new Disk(
      new FSDriver({ location: resolve(config.MEDIA_DIRECTORY), visibility: 'private' }),
    );
  }
  // Imported on demand, because the AWS SDK takes tens of megabytes of memory.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new Disk(
    new S3Driver({
      bucket: config.S3_BUCKET,
      region: config.S3_REGION,
      endpoint: config.S3_ENDPOINT,
      forcePathStyle: config.S3_ENDPOINT !== undefined,
      requestHandler: { connectionTimeout: S3_TIMEOUT_MS, socketTimeout: S3_TIMEOUT_MS },
      supportsACL: false,
      visibility: 'private',
    }),
  );
}

export const mediaStoreProvider: FactoryProvider<Disk> = {
  provide: Disk,
  inject: [serverConfig.KEY],
  useFactory: createDisk,
};
