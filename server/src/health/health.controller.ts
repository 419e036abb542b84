import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Access } from '../auth/access.js';
import { Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { Returns } from '../http/responses.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
@Access('public')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Returns(healthSchema)
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.database.pool.query('select 1').catch(() => {
      throw new ApiError('unavailable', { detail: 'PostgreSQL is unreachable' });
    });
    return { status: 'ok' };
  }
}
