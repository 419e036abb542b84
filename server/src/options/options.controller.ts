import { Controller, Get } from '@nestjs/common';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { Returns } from '../http/responses.js';
import { type ConsoleOptions, optionsSchema } from './options.schemas.js';
import { OptionsService } from './options.service.js';

@Controller('admin/options')
@Access('admin')
export class OptionsController {
  constructor(private readonly options: OptionsService) {}

  @Get()
  @Returns(optionsSchema)
  getOptions(@CurrentCaller() caller: Caller): Promise<ConsoleOptions> {
    return this.options.getOptions(caller.orgId);
  }
}
