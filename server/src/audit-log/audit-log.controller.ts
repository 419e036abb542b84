import { Controller, Get, Query } from '@nestjs/common';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { Returns } from '../http/responses.js';
import {
  type AuditLogPage,
  auditLogPageSchema,
  type AuditLogQuery,
  auditLogQuerySchema,
} from './audit-log.schemas.js';
import { AuditLogService } from './audit-log.service.js';

@Controller('admin/audit-log')
@Access('admin')
export class AuditLogController {
  constructor(private readonly auditLog: AuditLogService) {}

  @Get()
  @Returns(auditLogPageSchema)
  listAuditLog(
    @CurrentCaller() caller: Caller,
    @Query({ schema: auditLogQuerySchema }) query: AuditLogQuery,
  ): Promise<AuditLogPage> {
    return this.auditLog.listEntries(caller.orgId, query);
  }
}
