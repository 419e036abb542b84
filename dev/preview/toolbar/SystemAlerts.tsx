import { buildActionTarget, type NotificationKind } from '@rondel/domain';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { listRecords } from '@/database/queries/records';
import { getAuthService } from '@/services/auth/AuthService';
import { TEST_LOGINS } from '../../testLogins';
import { browserAdapters, notifier, scriptedAlerts } from '../adapters/browserAdapters';

const SCRIPTED_KINDS: NotificationKind[] = [
  'assigned',
  'due_soon',
  'overdue',
  'mention',
  'action_created',
];

/** Emits the script's alert number `index`, about one of the signed-in user's actions. */
async function emitScriptedAlert(index: number): Promise<void> {
  const session = getAuthService(browserAdapters).getSession();
  const action = (await session?.database.runRead(db => listRecords(db, 'actions')))?.at(-1);
  if (session && action) {
    scriptedAlerts.emit({
      ...buildActionTarget(action),
      id: crypto.randomUUID(),
      userId: session.user.id,
      kind: SCRIPTED_KINDS[index % SCRIPTED_KINDS.length] ?? 'assigned',
      actorName: TEST_LOGINS.lead.displayName,
      read: false,
      createdAt: session.clock.getNow(),
    });
  }
}

export function SystemAlerts(): ReactNode {
  const { displayed, scheduled } = useStore(notifier.store);
  const [emittedCount, setEmittedCount] = useState(0);
  return (
    <section aria-label="System notifications">
      <h2>System notifications · {scheduled.length} scheduled</h2>
      {displayed.map(alert => (
        <button key={alert.id} className="toolbar-alert" onClick={() => notifier.pressAlert(alert)}>
          <strong>{alert.title}</strong> {alert.body}
        </button>
      ))}
      <button
        onClick={() =>
          emitScriptedAlert(emittedCount).then(() => setEmittedCount(emittedCount + 1))
        }
      >
        Emit a scripted alert
      </button>
    </section>
  );
}
