import {
  DEFAULT_HOME_TILES,
  DEFAULT_PRIMARY_COLOR,
  type Group,
  type Organisation,
  type Project,
  type TemplateContent,
  type TemplateVersion,
  type User,
} from '@rondel/domain';
import { buildProject, buildTemplate, buildUser } from '@rondel/domain/testing';
import type { AxiosAdapter } from 'axios';
import { v4 as generateId } from 'uuid';
import { AuthSessions } from './AuthSessions';
import { createHttpAdapter, type Routes } from './httpAdapter';
import { createRoutes } from './routes';
import { copyTables, ServerStore, type Tables } from './ServerStore';

/**
 * A stand-in for the routes that the phone syncs through, for one organisation. It runs the domain's
 * handlers, and leaves out request validation, rate limits and the 90-day window.
 */
export class InMemoryServer {
  readonly apiUrl = 'http://in-memory.invalid';
  readonly orgId = generateId();
  readonly store = new ServerStore();
  readonly auth = new AuthSessions(this.store);
  pageRecordCount = 1000;
  readonly routes: Routes = createRoutes(this);
  readonly httpAdapter: AxiosAdapter = createHttpAdapter(this.routes);

  constructor() {
    const organisation: Organisation = {
      id: this.orgId,
      name: 'Test Plant',
      logoMediaId: null,
      primaryColor: DEFAULT_PRIMARY_COLOR,
      plan: 'active',
      homeTiles: DEFAULT_HOME_TILES,
    };
    this.store.saveRecords({ organisations: [organisation] });
  }

  async takeSignInCode(email: string): Promise<string> {
    return this.auth.getCode(email);
  }

  updateOrganisation(update: Partial<Organisation>): void {
    const organisation = this.store.getRecord('organisations', this.orgId);
    this.store.saveRecords({ organisations: [{ ...organisation, ...update }] });
  }

  createGroup(name: string): Group {
    const group = { id: generateId(), name };
    this.store.saveRecords({ groups: [group] });
    return group;
  }

  inviteUser(overrides: Partial<User> = {}): User {
    const id = generateId();
    const user = buildUser({ id, orgId: this.orgId, email: `${id}@plant.test`, ...overrides });
    this.store.saveRecords({ users: [user] });
    return user;
  }

  updateUser(userId: string, update: Partial<User>): void {
    this.store.saveRecords({ users: [{ ...this.store.getRecord('users', userId), ...update }] });
  }

  setUserRemoved(userId: string, isRemoved: boolean): void {
    this.updateUser(userId, { removedAt: isRemoved ? this.store.getNow() : null });
  }

  /** Publishes the next version of `templateId`, or a new template. */
  publishTemplate(content: TemplateContent, templateId = generateId()): TemplateVersion {
    const versions = this.store.listRecords('templates');
    const version = versions.filter(template => template.templateId === templateId).length + 1;
    const template = {
      ...buildTemplate({ ...content, templateId, version }),
      publishedAt: this.store.getNow(),
    };
    this.store.saveRecords({ templates: [template] });
    return template;
  }

  createProject(overrides: Partial<Project> = {}): Project {
    const project = buildProject({ id: generateId(), groupIds: [], templateIds: [], ...overrides });
    this.store.saveRecords({ projects: [project] });
    return project;
  }

  /** Stores a project's document, or the logo when `projectId` is null. Returns the media id. */
  storeMedia(projectId: string | null, content: Blob): string {
    const mediaId = generateId();
    this.store.tables.media.set(mediaId, { projectId, content });
    return mediaId;
  }

  createBackup(): Tables {
    return copyTables(this.store.tables);
  }

  restoreBackup(backup: Tables): void {
    this.store.tables = copyTables(backup);
  }
}
