import { getTemplate, saveTemplateDraft, type Template } from '@rondel/api-client';
import type { TemplateContent } from '@rondel/domain';
import { getProblem } from '@console/api/apiErrors';
import { readDraftBackup, removeDraftBackup, writeDraftBackup } from './draftBackup';

const SAVE_DEBOUNCE_MS = 600;
const BACKUP_INTERVAL_MS = 1000;
const RETRY_DELAY_MS = 3000;
const REQUEST_TIMEOUT_MS = 30_000;

export interface SaveState {
  /** As the server last returned it. */
  template: Template;
  status: 'saved' | 'saving' | 'failed';
  error?: unknown;
}

export function isRetryable(error: unknown): boolean {
  const problem = getProblem(error);
  return !problem || problem.status >= 500 || problem.code === 'rate_limited';
}

/** Saves one template's draft, one request at a time, until the server holds the latest edit. */
export class DraftSaver {
  /** The server's draft, or the unsaved edits of an earlier visit. */
  readonly initialDraft: TemplateContent;
  private state: SaveState;
  private revision: number;
  private draft: TemplateContent;
  private savedDraft: TemplateContent;
  /** Sent without a reply. It is resent before newer edits, because the server may have stored it. */
  private unconfirmedDraft: TemplateContent | null = null;
  private pendingFlush: Promise<boolean> | null = null;
  private timer: number | undefined;
  private lastBackupMs = 0;
  private listener: (() => void) | null = null;

  constructor(template: Template) {
    const { draft, revision } = readDraftBackup(template.id) ?? template;
    this.state = { template, status: 'saved' };
    this.initialDraft = draft;
    this.revision = revision;
    this.draft = template.draft;
    this.savedDraft = template.draft;
  }

  readonly getState = (): SaveState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listener = listener;
    return () => {
      this.listener = null;
      clearTimeout(this.timer);
      this.writeBackup();
    };
  };

  setDraft(draft: TemplateContent): void {
    if (draft === this.draft) {
      return;
    }
    this.draft = draft;
    this.scheduleFlush(SAVE_DEBOUNCE_MS);
    if (this.state.status === 'saved') {
      this.setState({ status: 'saving' });
    }
    if (performance.now() - this.lastBackupMs >= BACKUP_INTERVAL_MS) {
      this.writeBackup();
    }
  }

  /** Saves now. Resolves to whether the server holds the latest edit. */
  flushEdits(): Promise<boolean> {
    clearTimeout(this.timer);
    this.writeBackup();
    this.pendingFlush ??= this.sendEdits().finally(() => {
      this.pendingFlush = null;
    });
    return this.pendingFlush;
  }

  /** Serialises the whole draft, so typing triggers it only once in `BACKUP_INTERVAL_MS`. */
  writeBackup(): void {
    if (this.state.status !== 'saved') {
      this.lastBackupMs = performance.now();
      writeDraftBackup(this.state.template.id, { revision: this.revision, draft: this.draft });
    }
  }

  /** Call with the reply of a publication or a restoration, which leave the draft as it is. */
  setTemplate(template: Template): void {
    this.setState({ template });
  }

  /** Continues from the server's revision with the draft of `side`, and returns that draft. */
  async resolveConflict(side: 'local' | 'server'): Promise<TemplateContent> {
    const { data: template } = await getTemplate({ path: { id: this.state.template.id } });
    this.revision = template.revision;
    this.savedDraft = template.draft;
    if (side === 'server') {
      this.draft = template.draft;
    }
    this.setState({ template });
    await this.flushEdits();
    return this.draft;
  }

  private async sendEdits(): Promise<boolean> {
    while (this.unconfirmedDraft || this.draft !== this.savedDraft) {
      const draft = this.unconfirmedDraft ?? this.draft;
      try {
        await this.sendDraft(draft);
      } catch (error) {
        this.unconfirmedDraft = isRetryable(error) ? draft : null;
        if (this.listener && (this.unconfirmedDraft || draft !== this.draft)) {
          this.scheduleFlush(RETRY_DELAY_MS);
        }
        this.setState({ status: 'failed', error });
        return false;
      }
    }
    removeDraftBackup(this.state.template.id);
    this.setState({ status: 'saved', error: undefined });
    return true;
  }

  private async sendDraft(draft: TemplateContent): Promise<void> {
    const { data: template } = await saveTemplateDraft({
      path: { id: this.state.template.id },
      body: { revision: this.revision, draft },
      timeout: REQUEST_TIMEOUT_MS,
    });
    this.unconfirmedDraft = null;
    this.revision = template.revision;
    this.savedDraft = draft;
    this.writeBackup();
    this.setState({ template });
  }

  private scheduleFlush(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = window.setTimeout(() => void this.flushEdits(), delayMs);
  }

  private setState(changes: Partial<SaveState>): void {
    this.state = { ...this.state, ...changes };
    this.listener?.();
  }
}
