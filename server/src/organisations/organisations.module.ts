import { Module } from '@nestjs/common';
import { CoreModule } from '../core.module.js';
import { OrganisationsService } from './organisations.service.js';

/** Also the CLI's root module. */
@Module({
  imports: [CoreModule],
  providers: [OrganisationsService],
})
export class OrganisationsModule {}
