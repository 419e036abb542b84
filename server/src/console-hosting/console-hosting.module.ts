import { Module } from '@nestjs/common';
import { ServeStaticModule } from '@nestjs/serve-static';
import { fileURLToPath } from 'node:url';

const CONSOLE_BUILD_DIRECTORY = fileURLToPath(new URL('../../../console/dist', import.meta.url));

@Module({
  imports: [
    ServeStaticModule.forRoot({
      rootPath: CONSOLE_BUILD_DIRECTORY,
      serveRoot: '/console',
      serveStaticOptions: { fallthrough: true },
    }),
  ],
})
export class ConsoleHostingModule {}
