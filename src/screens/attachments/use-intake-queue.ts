import { useRef, useState } from 'react';

import { calendarDateOf } from '../../core/dates';
import { documentNameOf } from '../../core/documents/document-name';
import { success, type Result } from '../../core/result';
import { countOf } from '../../core/text';
import type { PickedFile } from '../../data/services/pickers';
import { useToast } from '../../ui/toast';
import { useAccount, useServices } from '../shared/app-context';
import type { NewDocument } from '../../core/documents/attachments';
import { prepareFile } from './prepare-file';
import { useLatest } from '../../ui/use-latest';

export interface IntakeTarget {
  /** Receives a file whose bytes are stored. If it fails, the bytes are discarded. */
  onFile(document: NewDocument): Result | Promise<Result>;
  /** Returns a message if the target is full. */
  getCapacityError?(): string | null;
  onBusyChange?(busy: boolean): void;
  /** Called after the last file of a batch, unless none was added. */
  onAdded?(documentIds: string[]): void;
}

interface BatchResult {
  addedIds: string[];
  /** One message for each refused file. */
  refusals: string[];
}

export interface IntakeQueue {
  /** Resolves to null if `files` is empty, or joined a batch that was already running. */
  addFiles(files: readonly PickedFile[]): Promise<BatchResult | null>;
  cancelBatch(): void;
  clearRefusals(): void;
  progress: { doneCount: number; totalCount: number } | null;
  refusals: readonly string[];
}

/** Prepares and stores files one at a time, so that memory use does not grow with the batch. */
export function useIntakeQueue(target: IntakeTarget): IntakeQueue {
  const { pickers, now } = useServices();
  const account = useAccount();
  const toast = useToast();
  const isMountedRef = useLatest(true);
  const queueRef = useRef<PickedFile[] | null>(null);
  const [progress, setProgress] = useState<IntakeQueue['progress']>(null);
  const [refusals, setRefusals] = useState<readonly string[]>([]);

  async function addFile(file: PickedFile): Promise<Result<string>> {
    const prepared = await prepareFile(file, pickers);
    if (!prepared.ok) return prepared;
    const stored = await account.files.keep(prepared.value);
    if (!stored.ok) return stored;
    const name = documentNameOf(file.name, calendarDateOf(now()));
    const accepted = await target.onFile({ ...stored.value, name, createdAt: now().toISOString() });
    if (accepted.ok) return success(stored.value.id);
    await account.files.discard(stored.value.id);
    return accepted;
  }

  async function drainQueue(queue: PickedFile[]): Promise<BatchResult> {
    const batch: BatchResult = { addedIds: [], refusals: [] };
    for (let file = queue.shift(); file; file = queue.shift()) {
      const capacityError = target.getCapacityError?.();
      if (capacityError) {
        batch.refusals.unshift(`${countOf(queue.length + 1, 'file was', 'files were')} not added. ${capacityError}`);
        break;
      }
      const doneCount = batch.addedIds.length + batch.refusals.length;
      setProgress({ doneCount, totalCount: doneCount + queue.length + 1 });
      const added = await addFile(file);
      if (added.ok) batch.addedIds.push(added.value);
      else batch.refusals.push(`${file.name ? `“${file.name}”` : 'The photo'} was not added. ${added.message}`);
    }
    return batch;
  }

  async function addFiles(files: readonly PickedFile[]): Promise<BatchResult | null> {
    if (files.length === 0) return null;
    if (queueRef.current) {
      queueRef.current.push(...files);
      return null;
    }
    queueRef.current = [...files];
    setRefusals([]);
    target.onBusyChange?.(true);
    try {
      const batch = await drainQueue(queueRef.current);
      setRefusals(batch.refusals);
      if (batch.addedIds.length > 0) target.onAdded?.(batch.addedIds);
      // After `onAdded`, whose own toast would replace this one.
      if (!isMountedRef.current && batch.refusals[0]) toast(batch.refusals[0]);
      return batch;
    } finally {
      queueRef.current = null;
      setProgress(null);
      target.onBusyChange?.(false);
    }
  }

  return {
    addFiles,
    cancelBatch: () => void queueRef.current?.splice(0),
    clearRefusals: () => setRefusals([]),
    progress,
    refusals,
  };
}
