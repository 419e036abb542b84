import { Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { type ApiKeyCaller, CurrentApiKey } from '../../auth/access.js';
import { Returns } from '../../http/responses.js';
import { IntegrationController } from '../common/operations.js';
import {
  type ChangeFeedPage,
  changeFeedPageSchema,
  type ChangeFeedQuery,
  changeFeedQuerySchema,
} from './change-feed.schemas.js';
import { ChangeFeedService } from './change-feed.service.js';

@IntegrationController('v1/changes', 'Change feed')
export class ChangesApiController {
  constructor(private readonly feed: ChangeFeedService) {}

  @Get()
  @ApiOperation({
    summary: 'Read what changed after a cursor',
    description:
      'With no cursor, the feed starts at the beginning of history. It never skips a record.',
  })
  @Returns(changeFeedPageSchema)
  listChanges(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Query({ schema: changeFeedQuerySchema }) query: ChangeFeedQuery,
  ): Promise<ChangeFeedPage> {
    return this.feed.readChanges(apiKey, query);
  }
}
