import { Body, Controller, Post } from '@nestjs/common';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { ReturnsNoContent } from '../http/responses.js';
import { type DeviceRegistration, deviceRegistrationSchema } from './devices.schemas.js';
import { DevicesService } from './devices.service.js';

@Controller('devices')
@Access('sync')
export class DevicesController {
  constructor(private readonly devices: DevicesService) {}

  @Post()
  @ReturnsNoContent()
  registerDevice(
    @CurrentCaller() caller: Caller,
    @Body({ schema: deviceRegistrationSchema }) body: DeviceRegistration,
  ): Promise<void> {
    return this.devices.savePushToken(caller, body.token);
  }
}
