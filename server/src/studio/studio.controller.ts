import { Body, Controller, Get, HttpStatus, Post, Put, Req } from '@nestjs/common';
import { MAX_LOGO_BYTES } from '@rondel/domain';
import type { FastifyRequest } from 'fastify';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { Returns } from '../http/responses.js';
import { AcceptsFile, readUploadedFile } from '../http/uploads.js';
import { type Media, mediaSchema } from '../media/media.schemas.js';
import { type StudioSettings, studioSettingsSchema } from './studio.schemas.js';
import { StudioService } from './studio.service.js';

@Controller('admin/studio')
@Access('admin')
export class StudioController {
  constructor(private readonly studio: StudioService) {}

  @Get()
  @Returns(studioSettingsSchema)
  getStudioSettings(@CurrentCaller() caller: Caller): Promise<StudioSettings> {
    return this.studio.getSettings(caller.orgId);
  }

  @Put()
  @Returns(studioSettingsSchema)
  updateStudioSettings(
    @CurrentCaller() caller: Caller,
    @Body({ schema: studioSettingsSchema }) body: StudioSettings,
  ): Promise<StudioSettings> {
    return this.studio.updateSettings(caller, body);
  }

  @Post('logo')
  @AcceptsFile()
  @Returns(mediaSchema, HttpStatus.CREATED)
  async uploadLogo(
    @CurrentCaller() caller: Caller,
    @Req() request: FastifyRequest,
  ): Promise<Media> {
    const { content } = await readUploadedFile(request, MAX_LOGO_BYTES);
    return this.studio.storeLogo(caller, content);
  }
}
