import { ChangeRejection } from '@rondel/domain';
import { setImmediate } from 'node:timers/promises';
import { SyncApi } from '../support/SyncApi';
import { TestPhone } from '../support/TestPhone';
import type { TestServer } from '../support/testServers';
import { createProjects, type SimulatedProject } from './createProjects';
import { Model, SimulatedUser } from './SimulatedUser';
import { FAULTS, PHONE_ROLES, type Step, type StepOf } from './steps';

async function syncWithFaults(phone: TestPhone, step: StepOf<'sync'>) {
  phone.network.interceptRequests('POST /sync/push', FAULTS[step.pushFault]);
  phone.network.interceptRequests('GET /sync', ...step.pullFaults.map(fault => FAULTS[fault]));
  phone.network.interceptRequests('POST /media', FAULTS[step.uploadFault]);
  // Has the effect of killing the app between a page's commit and the write of its cursor.
  phone.keyValueStore.isFull = step.isCursorLost;
  await phone.syncNow();
  phone.keyValueStore.isFull = false;
  phone.network.clearInterceptors();
}

function ignoreRefusal(error: unknown) {
  if (!(error instanceof ChangeRejection)) {
    throw error;
  }
}

/** Five phones that share two projects, each of which starts with one draft. */
export class Simulation {
  private constructor(
    private readonly server: TestServer,
    private readonly projects: SimulatedProject[],
    readonly users: SimulatedUser[],
    /** A member of every project, through whom the invariants read the server. */
    readonly observer: SyncApi,
    readonly model: Model,
  ) {}

  static async create(server: TestServer) {
    const projects = await createProjects(server);
    const groupIds = projects.map(({ group }) => group.id);
    const model = new Model();
    const users = [];
    for (const role of PHONE_ROLES) {
      const user = await server.inviteUser({ role, groupIds });
      users.push(new SimulatedUser(user, new TestPhone(server), model));
    }
    const admin = await server.inviteUser({ role: 'admin', groupIds });
    const author = users[0]!;
    await author.phone.signIn(author.user);
    for (const project of projects) {
      await author.phone.createForm(project);
    }
    await author.phone.syncNow();
    const [observer] = await Promise.all([
      SyncApi.signIn(server, admin),
      ...users.slice(1).map(({ phone, user }) => phone.signIn(user)),
    ]);
    return new Simulation(server, projects, users, observer, model);
  }

  async runStep(step: Step) {
    const user = this.users[step.phoneIndex]!;
    if (step.type === 'toggle_removal') {
      await this.toggleRemoval(user);
    } else if (user.phone.auth.getSession()) {
      await this.runPhoneStep(user, step).catch(ignoreRefusal);
    }
  }

  async syncAllPhones() {
    const phones = this.users.map(({ phone }) => phone).filter(phone => phone.auth.getSession());
    await Promise.all(phones.map(phone => phone.syncNow()));
  }

  async dispose() {
    await Promise.all(this.users.map(({ phone }) => phone.dispose()));
    // SQLite's memory is freed by finalizers, which run only when the event loop turns.
    await setImmediate();
  }

  private async runPhoneStep(user: SimulatedUser, step: Exclude<Step, StepOf<'toggle_removal'>>) {
    const { phone } = user;
    switch (step.type) {
      case 'answer':
        return user.saveAnswer(step);
      case 'create_form':
        return phone.createForm(this.projects[step.projectIndex]!);
      case 'create_nested_form':
        return user.createNestedForm(step);
      case 'add_photo':
        return user.addPhoto(step.recordIndex);
      case 'remove_photo':
        return user.removePhoto(step.recordIndex);
      case 'sign':
        return user.signForm(step.recordIndex);
      case 'countersign':
        return user.countersignForm(step.recordIndex);
      case 'archive':
        return user.archiveForm(step.recordIndex);
      case 'advance_action':
        return user.advanceAction(step.recordIndex);
      case 'sync':
        return syncWithFaults(phone, step);
      case 'answer_during_sync':
        return this.answerDuringSync(user, step.recordIndex);
      case 'sync_all_phones':
        return this.syncAllPhones();
      case 'restart':
        return phone.restartApp();
      case 'set_clock':
        phone.clockOffsetMs = step.offsetMs;
        return;
      case 'toggle_group':
        return this.toggleGroup(user, this.projects[step.projectIndex]!.group.id);
    }
  }

  /** The answer is still unsent when the page arrives, so the phone must rebase it. */
  private async answerDuringSync(user: SimulatedUser, recordIndex: number) {
    user.phone.network.interceptRequests('GET /sync', async forward => {
      await user
        .saveAnswer({ recordIndex, fieldId: 'note', variant: 'passing' })
        .catch(ignoreRefusal);
      return forward();
    });
    await user.phone.syncNow();
    user.phone.network.clearInterceptors();
  }

  private async toggleGroup(user: SimulatedUser, groupId: string) {
    const otherIds = user.groupIds.filter(id => id !== groupId);
    user.groupIds = user.groupIds.includes(groupId) ? otherIds : [...otherIds, groupId];
    await this.server.updateUser(user.user.id, { groupIds: user.groupIds });
  }

  private async toggleRemoval(simulatedUser: SimulatedUser) {
    const { phone, user } = simulatedUser;
    simulatedUser.isRemoved = !simulatedUser.isRemoved;
    await this.server.setUserRemoved(user.id, simulatedUser.isRemoved);
    if (phone.auth.store.getState().status === 'final_upload') {
      await phone.syncNow();
    }
    if (!simulatedUser.isRemoved && !phone.auth.getSession()) {
      await phone.signIn(user);
    }
  }
}
