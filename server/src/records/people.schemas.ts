import {
  type Group,
  HOME_TILES,
  LOCALES,
  type Organisation,
  PLANS,
  ROLES,
  type User,
} from '@rondel/domain';
import { z } from 'zod';
import { idSchema, instantSchema } from '../http/primitives.js';

export const roleSchema = z.enum(ROLES).meta({ id: 'Role' });
export const localeSchema = z.enum(LOCALES).meta({ id: 'Locale' });

export const organisationSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    logoMediaId: idSchema.nullable(),
    primaryColor: z.string(),
    plan: z.enum(PLANS),
    homeTiles: z.array(z.enum(HOME_TILES)),
  })
  .meta({ id: 'Organisation' }) satisfies z.ZodType<Organisation>;

export const userSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: roleSchema,
    groupIds: z.array(idSchema),
    locale: localeSchema,
    pushEnabled: z.boolean(),
    removedAt: instantSchema.nullable(),
  })
  .meta({ id: 'User' }) satisfies z.ZodType<User>;

export const groupSchema = z
  .object({ id: idSchema, name: z.string() })
  .meta({ id: 'Group' }) satisfies z.ZodType<Group>;
