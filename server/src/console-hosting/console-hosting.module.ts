import { Module } from '@nestjs/common';
import { ServeStaticModule } from '@nestjs/serve-static';
import type { FastifyReply } from 'fastify';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const CONSOLE_BUILD_DIRECTORY = fileURLToPath(new URL('../../../console/dist', import.meta.url));

const ASSET_DIRECTORY = join(CONSOLE_BUILD_DIRECTORY, 'assets');

/** An asset's name holds a hash of its content. The page that names the assets must stay current. */
function setCacheHeader(reply: FastifyReply, filePath: string): void {
  reply.header(
    'Cache-Control',
    filePath.startsWith(ASSET_DIRECTORY) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

@Module({
  imports: [
    ServeStaticModule.forRoot({
      rootPath: CONSOLE_BUILD_DIRECTORY,
      serveRoot: '/console',
      serveStaticOptions: { fallthrough: true, setHeaders: setCacheHeader },
    }),
  ],
})
export class ConsoleHostingModule {}
