import { Module } from '@nestjs/common';
import { CoreModule } from './core.module.js';
import { AuthModule } from './auth/auth.module.js';
import { DevicesModule } from './devices/devices.module.js';
import { ExecutionStepsModule } from './execution-steps/execution-steps.module.js';
import { GroupsModule } from './groups/groups.module.js';
import { MediaModule } from './media/media.module.js';
import { OrganisationsModule } from './organisations/organisations.module.js';
import { ProjectsModule } from './projects/projects.module.js';
import { SyncModule } from './sync/sync.module.js';
import { TemplatesModule } from './templates/templates.module.js';
import { UsersModule } from './users/users.module.js';

@Module({
  imports: [
    CoreModule,
    AuthModule,
    DevicesModule,
    ExecutionStepsModule,
    GroupsModule,
    MediaModule,
    OrganisationsModule,
    ProjectsModule,
    SyncModule,
    TemplatesModule,
    UsersModule,
  ],
})
export class AppModule {}
