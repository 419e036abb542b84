import { Module } from '@nestjs/common';
import { CoreModule } from './core.module.js';
import { ApiKeysModule } from './api-keys/api-keys.module.js';
import { AuditLogModule } from './audit-log/audit-log.module.js';
import { AuthModule } from './auth/auth.module.js';
import { ConsoleHostingModule } from './console-hosting/console-hosting.module.js';
import { ControlPlansModule } from './control-plans/control-plans.module.js';
import { DashboardModule } from './dashboard/dashboard.module.js';
import { DevicesModule } from './devices/devices.module.js';
import { DocumentsModule } from './documents/documents.module.js';
import { EquipmentModule } from './equipment/equipment.module.js';
import { ExecutionStepsModule } from './execution-steps/execution-steps.module.js';
import { ExportsModule } from './exports/exports.module.js';
import { GroupsModule } from './groups/groups.module.js';
import { ImportsModule } from './imports/imports.module.js';
import { IntegrationApiModule } from './integration-api/integration-api.module.js';
import { MediaModule } from './media/media.module.js';
import { OptionsModule } from './options/options.module.js';
import { OrganisationsModule } from './organisations/organisations.module.js';
import { ProjectsModule } from './projects/projects.module.js';
import { RemindersModule } from './reminders/reminders.module.js';
import { ReportsModule } from './reports/reports.module.js';
import { SchedulesModule } from './schedules/schedules.module.js';
import { SearchModule } from './search/search.module.js';
import { StudioModule } from './studio/studio.module.js';
import { SupervisionModule } from './supervision/supervision.module.js';
import { SyncModule } from './sync/sync.module.js';
import { TemplatesModule } from './templates/templates.module.js';
import { UsersModule } from './users/users.module.js';
import { VerificationModule } from './verification/verification.module.js';
import { WebhooksModule } from './webhooks/webhooks.module.js';

@Module({
  imports: [
    CoreModule,
    ApiKeysModule,
    AuditLogModule,
    AuthModule,
    ConsoleHostingModule,
    ControlPlansModule,
    DashboardModule,
    DevicesModule,
    DocumentsModule,
    EquipmentModule,
    ExecutionStepsModule,
    ExportsModule,
    GroupsModule,
    ImportsModule,
    IntegrationApiModule,
    MediaModule,
    OptionsModule,
    OrganisationsModule,
    ProjectsModule,
    RemindersModule,
    ReportsModule,
    SchedulesModule,
    SearchModule,
    StudioModule,
    SupervisionModule,
    SyncModule,
    TemplatesModule,
    UsersModule,
    VerificationModule,
    WebhooksModule,
  ],
})
export class AppModule {}
