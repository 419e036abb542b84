import { readLocalStorageValue } from '@mantine/hooks';
import type { DraftUpdate } from '@rondel/api-client';

// Edits that the server has not confirmed, kept across a reload, a crash or a sign-out.

function getStorageKey(templateId: string): string {
  return `template-draft:${templateId}`;
}

export function readDraftBackup(templateId: string): DraftUpdate | undefined {
  return readLocalStorageValue<DraftUpdate | undefined>({ key: getStorageKey(templateId) });
}

export function writeDraftBackup(templateId: string, update: DraftUpdate): void {
  try {
    localStorage.setItem(getStorageKey(templateId), JSON.stringify(update));
  } catch (error) {
    // Full storage must not prevent the save to the server.
    console.error(`Draft backup failed: templateId=${templateId}`, error);
  }
}

export function removeDraftBackup(templateId: string): void {
  localStorage.removeItem(getStorageKey(templateId));
}
