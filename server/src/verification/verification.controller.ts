import { Controller, Get, Param } from '@nestjs/common';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { type IdParams, idParamsSchema } from '../http/primitives.js';
import { Returns } from '../http/responses.js';
import { type Verification, verificationSchema } from './verification.schemas.js';
import { VerificationService } from './verification.service.js';

@Controller('admin')
@Access('admin')
export class VerificationController {
  constructor(private readonly verification: VerificationService) {}

  @Get('forms/:id/verification')
  @Returns(verificationSchema)
  verifyForm(
    @CurrentCaller() { orgId }: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<Verification> {
    return this.verification.verifyForm(orgId, id);
  }

  @Get('projects/:id/verification')
  @Returns(verificationSchema)
  verifyProject(
    @CurrentCaller() { orgId }: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<Verification> {
    return this.verification.verifyProject(orgId, id);
  }
}
