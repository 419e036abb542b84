import type { TemplateContent, User } from '@rondel/domain';
import { buildTemplateContent } from '@rondel/domain/testing';
import { InMemoryServer } from '../../dev/inMemoryServer/InMemoryServer';
import type { ServerConnection } from './TestDevice';
import { TestPhone } from './TestPhone';

const openPhones: TestPhone[] = [];

afterEach(() => Promise.all(openPhones.splice(0).map(phone => phone.dispose())));

/** Returns a phone on which `user` has signed in and synced. Its app stops when the test ends. */
export async function openPhone(server: ServerConnection, user: Pick<User, 'email'>) {
  const phone = new TestPhone(server);
  openPhones.push(phone);
  await phone.signIn(user);
  return phone;
}

/**
 * Creates the group "Maintenance" with two operators and a lead, and their project "Pump house".
 * Pass `server` when `content` nests templates that were published on it.
 */
export function createTeam(
  content: TemplateContent = buildTemplateContent(),
  server = new InMemoryServer(),
) {
  const group = server.createGroup('Maintenance');
  const groupIds = [group.id];
  const template = server.publishTemplate(content);
  return {
    server,
    group,
    template,
    project: server.createProject({ groupIds, templateIds: [template.templateId] }),
    operator: server.inviteUser({ displayName: 'Day Operator', groupIds }),
    colleague: server.inviteUser({ displayName: 'Night Operator', groupIds }),
    lead: server.inviteUser({ displayName: 'Shift Lead', role: 'lead', groupIds }),
    openPhone: (user: User) => openPhone(server, user),

    /** Advances the clocks of the server and of every open phone. Timers do not fire. */
    advanceClocks(milliseconds: number) {
      for (const clock of [server.store, ...openPhones]) {
        clock.clockOffsetMs += milliseconds;
      }
    },
  };
}

export type Team = ReturnType<typeof createTeam>;
