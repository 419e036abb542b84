import { Module } from '@nestjs/common';
import { OrganisationsService } from './organisations.service.js';

@Module({
  providers: [OrganisationsService],
})
export class OrganisationsModule {}
