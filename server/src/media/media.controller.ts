import {
  Controller,
  Get,
  HttpStatus,
  Param,
  Post,
  Query,
  Req,
  type StreamableFile,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { type IdParams, idParamsSchema } from '../http/primitives.js';
import { Returns, ReturnsFile } from '../http/responses.js';
import { AcceptsFile, readUploadedFile } from '../http/uploads.js';
import {
  type Media,
  mediaSchema,
  type MediaUploadQuery,
  mediaUploadQuerySchema,
} from './media.schemas.js';
import { IMAGE_CONTENT_TYPES, MediaService } from './media.service.js';

/** Above the phone's own photo limit, so that a photo that compressed badly is still kept. */
const MAX_UPLOAD_BYTES = 2 * 1024 * 1024;

@Controller('media')
export class MediaController {
  constructor(private readonly mediaService: MediaService) {}

  @Post()
  @Access('upload')
  @AcceptsFile()
  @Returns(mediaSchema, HttpStatus.CREATED)
  async uploadMedia(
    @CurrentCaller() caller: Caller,
    @Query({ schema: mediaUploadQuerySchema }) query: MediaUploadQuery,
    @Req() request: FastifyRequest,
  ): Promise<Media> {
    const { content } = await readUploadedFile(request, MAX_UPLOAD_BYTES);
    await this.mediaService.assertUploadAccess(caller, query.projectId);
    return this.mediaService.storeMedia(caller, {
      ...query,
      content,
      allowedContentTypes: IMAGE_CONTENT_TYPES,
    });
  }

  @Get(':id')
  @Access('user')
  @ReturnsFile()
  async downloadMedia(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<StreamableFile> {
    return this.mediaService.streamContent(await this.mediaService.getAccessibleMedia(caller, id));
  }
}
