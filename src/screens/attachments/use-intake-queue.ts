import { useRef, useState } from 'react';

import { calendarDateOf } from '../../core/dates';
import { documentNameOf } from '../../core/documents/document-name';
import { success, type Result } from '../../core/result';
import { countOf } from '../../core/text';
import type { PickedFile } from '../../data/services/pickers';
import { useToast } from '../../ui/toast';
import { useAccount, useServices } from '../shared/app-context';
import type { NewDocument } from './attachments';
import { prepareFile } from './prepare-file';
import { useLatest } from './use-latest';

export interface IntakeTarget {
  /** Takes a file whose bytes are now kept. After a failure they are dropped again. */
  onFile(document: NewDocument): Result | Promise<Result>;
  /** Why no further file fits, if none does. */
  whyFull?(): string | null;
  onBusyChange?(busy: boolean): void;
  /** After the last file of a batch, unless none was added. */
  onAdded?(documentIds: string[]): void;
}

export interface IntakeQueue {
  add(files: readonly PickedFile[]): Promise<void>;
  cancel(): void;
  progress: { doneCount: number; totalCount: number } | null;
  /** A sentence or two on each file of the last batch that was left out. */
  refusals: readonly string[];
}

/** Prepares and keeps files one at a time, so that a pile of photos takes the memory of one. */
export function useIntakeQueue(target: IntakeTarget): IntakeQueue {
  const { pickers, now } = useServices();
  const account = useAccount();
  const toast = useToast();
  const shown = useLatest(true);
  const waiting = useRef<PickedFile[] | null>(null);
  const [progress, setProgress] = useState<IntakeQueue['progress']>(null);
  const [refusals, setRefusals] = useState<readonly string[]>([]);

  async function take(file: PickedFile): Promise<Result<string>> {
    const prepared = await prepareFile(file, pickers);
    const kept = prepared.ok ? await account.files.keep(prepared.value) : prepared;
    if (!kept.ok) return kept;
    const name = documentNameOf(file.name, calendarDateOf(now()));
    const taken = await target.onFile({ ...kept.value, name, createdAt: now().toISOString() });
    if (taken.ok) return success(kept.value.id);
    await account.files.discard(kept.value.id);
    return taken;
  }

  async function drain(queue: PickedFile[]): Promise<void> {
    const addedIds: string[] = [];
    const refused: string[] = [];
    for (let file = queue.shift(); file; file = queue.shift()) {
      const doneCount = addedIds.length + refused.length;
      const whyFull = target.whyFull?.();
      if (whyFull) {
        refused.unshift(`${countOf(queue.length + 1, 'file was', 'files were')} not added. ${whyFull}`);
        break;
      }
      setProgress({ doneCount, totalCount: doneCount + queue.length + 1 });
      const taken = await take(file);
      if (taken.ok) addedIds.push(taken.value);
      else refused.push(`${file.name ? `“${file.name}”` : 'The photo'} was not added. ${taken.message}`);
    }
    setRefusals(refused);
    if (!shown.current && refused[0]) toast(refused[0]);
    if (addedIds.length > 0) target.onAdded?.(addedIds);
  }

  async function add(files: readonly PickedFile[]): Promise<void> {
    if (files.length === 0) return;
    if (waiting.current) {
      waiting.current.push(...files);
      return;
    }
    waiting.current = [...files];
    setRefusals([]);
    target.onBusyChange?.(true);
    try {
      await drain(waiting.current);
    } finally {
      waiting.current = null;
      setProgress(null);
      target.onBusyChange?.(false);
    }
  }

  return { add, cancel: () => void waiting.current?.splice(0), progress, refusals };
}
