import { Get, Param, type StreamableFile } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { type ApiKeyCaller, CurrentApiKey } from '../../auth/access.js';
import { ApiError } from '../../http/api-error.js';
import { type IdParams, idParamsSchema } from '../../http/primitives.js';
import { ReturnsFile } from '../../http/responses.js';
import { MediaService } from '../../media/media.service.js';
import { IntegrationController } from '../common/operations.js';
import { canAccessProject } from '../common/resource-definition.js';

@IntegrationController('v1/media', 'Files')
export class MediaApiController {
  constructor(private readonly mediaService: MediaService) {}

  @Get(':id')
  @ApiOperation({
    summary: 'Download a photo or a signature',
    description:
      'A form can arrive before its media. Until the phone has uploaded a file, this answers 404.',
  })
  @ReturnsFile()
  async downloadMedia(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<StreamableFile> {
    const media = await this.mediaService.getMedia(apiKey.orgId, id);
    if (media.projectId === null || !canAccessProject(apiKey, media.projectId)) {
      throw new ApiError('not_found');
    }
    return this.mediaService.streamContent(media);
  }
}
