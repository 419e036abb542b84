import { Body, Controller, Get, Header, Post, Query, Res } from '@nestjs/common';
import { ApiConflictResponse, ApiOkResponse } from '@nestjs/swagger';
import { getPushHttpStatus } from '@rondel/domain';
import type { FastifyReply } from 'fastify';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { Returns } from '../http/responses.js';
import { PullService } from './pull.service.js';
import { PushService } from './push.service.js';
import {
  type CursorQuery,
  cursorQuerySchema,
  type PushRequest,
  pushRequestSchema,
  type PushResult,
  pushResultSchema,
  type SyncPage,
  syncPageSchema,
  type WaitResult,
  waitResultSchema,
} from './sync.schemas.js';

/** Pull and push skip response validation: their records already come from typed selections. */
@Controller('sync')
@Access('sync')
export class SyncController {
  constructor(
    private readonly pullService: PullService,
    private readonly pushService: PushService,
  ) {}

  @Get()
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ standardSchema: syncPageSchema })
  pullRecords(
    @CurrentCaller() caller: Caller,
    @Query({ schema: cursorQuerySchema }) query: CursorQuery,
  ): Promise<SyncPage> {
    return this.pullService.pullPage(caller, query.since);
  }

  @Get('wait')
  @Header('Cache-Control', 'no-store')
  @Returns(waitResultSchema)
  async waitForChanges(
    @CurrentCaller() caller: Caller,
    @Query({ schema: cursorQuerySchema }) query: CursorQuery,
  ): Promise<WaitResult> {
    return { hasChanges: await this.pullService.waitForChanges(caller, query.since) };
  }

  @Post('push')
  @Access('upload')
  @ApiOkResponse({ standardSchema: pushResultSchema })
  @ApiConflictResponse({
    standardSchema: pushResultSchema,
    description:
      "When no change applied, the status is the first rejection's (400, 403, 404, 409 or 422).",
  })
  async pushChanges(
    @CurrentCaller() caller: Caller,
    @Body({ schema: pushRequestSchema }) body: PushRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<PushResult> {
    const result = await this.pushService.pushChanges(caller, body);
    reply.status(getPushHttpStatus(result.results));
    return result;
  }
}
