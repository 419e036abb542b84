import { Body, Controller, Delete, Get, HttpStatus, Param, Post } from '@nestjs/common';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { type IdParams, idParamsSchema } from '../http/primitives.js';
import { Returns, ReturnsNoContent } from '../http/responses.js';
import {
  type ApiKey,
  type ApiKeyInput,
  apiKeyInputSchema,
  apiKeyListSchema,
  type IssuedApiKey,
  issuedApiKeySchema,
} from './api-keys.schemas.js';
import { ApiKeysService } from './api-keys.service.js';

@Controller('admin/api-keys')
@Access('admin')
export class ApiKeysController {
  constructor(private readonly apiKeys: ApiKeysService) {}

  @Get()
  @Returns(apiKeyListSchema)
  async listApiKeys(@CurrentCaller() caller: Caller): Promise<{ items: ApiKey[] }> {
    return { items: await this.apiKeys.listApiKeys(caller.orgId) };
  }

  @Post()
  @Returns(issuedApiKeySchema, HttpStatus.CREATED)
  issueApiKey(
    @CurrentCaller() caller: Caller,
    @Body({ schema: apiKeyInputSchema }) body: ApiKeyInput,
  ): Promise<IssuedApiKey> {
    return this.apiKeys.issueApiKey(caller, body);
  }

  @Delete(':id')
  @ReturnsNoContent()
  revokeApiKey(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.apiKeys.revokeApiKey(caller, id);
  }
}
