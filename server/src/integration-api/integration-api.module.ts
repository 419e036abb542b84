import { Module } from '@nestjs/common';
import { ChangesModule } from '../changes/changes.module.js';
import { ExportsModule } from '../exports/exports.module.js';
import { MediaModule } from '../media/media.module.js';
import { ReportsModule } from '../reports/reports.module.js';
import { ActionsApiController } from './actions/actions.controller.js';
import { AuditEventsApiController } from './audit-events/audit-events.controller.js';
import { ChangeFeedService } from './changes/change-feed.service.js';
import { ChangesApiController } from './changes/changes.controller.js';
import { ResourceWriter } from './common/resource-writer.js';
import { EquipmentApiController } from './equipment/equipment.controller.js';
import { ExecutionStepsApiController } from './execution-steps/execution-steps.controller.js';
import { ExpiredRowCleaner } from './expired-row-cleaner.js';
import { ExportsApiController } from './files/exports.controller.js';
import { MediaApiController } from './files/media.controller.js';
import { FormsApiController } from './forms/forms.controller.js';
import { GroupsApiController } from './groups/groups.controller.js';
import { ProjectsApiController } from './projects/projects.controller.js';
import { TemplatesApiController } from './templates/templates.controller.js';
import { UsersApiController } from './users/users.controller.js';

/** The `/v1` API. The reference lists the controllers in this order. */
@Module({
  imports: [ChangesModule, ExportsModule, MediaModule, ReportsModule],
  controllers: [
    FormsApiController,
    ActionsApiController,
    ChangesApiController,
    ProjectsApiController,
    TemplatesApiController,
    EquipmentApiController,
    ExecutionStepsApiController,
    UsersApiController,
    GroupsApiController,
    AuditEventsApiController,
    MediaApiController,
    ExportsApiController,
  ],
  providers: [ChangeFeedService, ExpiredRowCleaner, ResourceWriter],
})
export class IntegrationApiModule {}
