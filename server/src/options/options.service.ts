import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { isLatestVersion } from '../database/conditions.js';
import { Database } from '../database/database.js';
import { groups, users } from '../database/schema/organisations.js';
import { projects } from '../database/schema/projects.js';
import { templates, templateVersions } from '../database/schema/templates.js';
import { recordColumns } from '../records/record-columns.js';
import type { ConsoleOptions } from './options.schemas.js';

@Injectable()
export class OptionsService {
  constructor(private readonly database: Database) {}

  async getOptions(orgId: string): Promise<ConsoleOptions> {
    const { db } = this.database;
    return {
      projects: await db
        .select({ id: projects.id, name: projects.name, timeZone: projects.timeZone })
        .from(projects)
        .where(eq(projects.orgId, orgId))
        .orderBy(projects.name),
      users: await db
        .select(recordColumns.users)
        .from(users)
        .where(eq(users.orgId, orgId))
        .orderBy(users.displayName),
      groups: await db
        .select(recordColumns.groups)
        .from(groups)
        .where(eq(groups.orgId, orgId))
        .orderBy(groups.name),
      templates: await db
        .select({
          id: templates.id,
          name: templateVersions.name,
          isNestedOnly: templateVersions.isNestedOnly,
          isRetired: sql<boolean>`${templates.retiredAt} is not null`,
        })
        .from(templates)
        .innerJoin(templateVersions, isLatestVersion)
        .where(eq(templates.orgId, orgId))
        .orderBy(templateVersions.name),
    };
  }
}
