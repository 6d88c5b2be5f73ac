import { deleteLinks, toLinkRow, writeLinkRows } from '../../../database/deviceLinks';
import { deleteJournalSteps, insertJournalSteps } from '../../../database/deviceWriteJournal';
import { splitIntoBatches } from '../../../domain/collections';
import { listPlanSteps, type DeviceOnlyPolicy, type DeviceWriteStep } from '../../../domain/deviceSync/planDeviceWrite';
import { throwIfCancelled, yieldIfDue, type JobOptions } from '../../../domain/jobs';
import type { Snapshot } from '../../../domain/snapshot';
import type { ServiceContext } from '../../../services/context';
import { assertDeviceUnchanged } from './captureDeviceContacts';
import { runWithDeviceLock } from './deviceLock';
import { linkBookToDevice } from './linkBookToDevice';
import type { DeviceWritePreview } from './previewDeviceWrite';
import { runAddStep, runRemoveStep, runUpdateStep, type StepResult } from './runWriteStep';
import { pullDeviceChanges } from './syncLocalBook';

const STEPS_PER_COMMIT = 50;

export interface DeviceWriteRequest {
  preview: DeviceWritePreview;
  policy: DeviceOnlyPolicy;
  /** The result of `snapshotDeviceContacts` for `preview`. */
  snapshot: Snapshot;
}

export interface StepReport extends StepResult {
  step: DeviceWriteStep;
}

export interface DeviceWriteReport {
  stepReports: StepReport[];
  /** The number of steps that did not run because the write was aborted. */
  remainingCount: number;
}

/** Returns a function that runs one step and never rejects. It remembers what makes a later removal unsafe. */
function createStepRunner(context: ServiceContext): (step: DeviceWriteStep) => Promise<StepReport> {
  const writtenDeviceIds = new Set<string>();
  let hasFailure = false;

  async function executeStep(step: DeviceWriteStep): Promise<StepResult> {
    if (step.kind === 'add') return runAddStep(context, step);
    if (step.kind === 'update') return runUpdateStep(context, step);
    if (hasFailure) return { status: 'skipped' };
    if (writtenDeviceIds.has(step.deviceContact.deviceContactId)) return { status: 'conflict' };
    return runRemoveStep(context, step);
  }

  return async function runStep(step) {
    const result = await executeStep(step).catch((): StepResult => ({ status: 'failed' }));
    if (result.link) writtenDeviceIds.add(result.link.deviceContactId);
    if (result.status === 'failed' || (result.status === 'conflict' && step.kind === 'update')) hasFailure = true;
    return { ...result, step };
  };
}

/** A step that was not written stays in the journal, where the next sync finds it. */
function commitStepReports({ database }: ServiceContext, reports: readonly StepReport[]): Promise<void> {
  const writtenIds = reports.filter((report) => report.status === 'written').map((report) => report.step.contactId);
  const linkRows = reports.flatMap((report) => (report.link ? toLinkRow(report.link) : []));
  return database.runTransaction(async (transaction) => {
    await deleteLinks(transaction, writtenIds);
    await writeLinkRows(transaction, linkRows);
    await deleteJournalSteps(transaction, writtenIds);
  });
}

async function runSteps(
  context: ServiceContext,
  steps: readonly DeviceWriteStep[],
  { signal, onProgress }: JobOptions,
): Promise<DeviceWriteReport> {
  const runStep = createStepRunner(context);
  const stepReports: StepReport[] = [];
  for (const batch of splitIntoBatches(steps, STEPS_PER_COMMIT)) {
    const batchStartIndex = stepReports.length;
    await context.database.runTransaction((transaction) => insertJournalSteps(transaction, batch));
    for (const step of batch) {
      if (signal?.aborted) break;
      stepReports.push(await runStep(step));
      onProgress?.(stepReports.length, steps.length);
      await yieldIfDue();
    }
    await commitStepReports(context, stepReports.slice(batchStartIndex));
    if (signal?.aborted) break;
  }
  return { stepReports, remainingCount: steps.length - stepReports.length };
}

/**
 * The only code that changes the device's contacts. It rejects without a change if the book or the device differs from
 * the preview. Once the first step has run, an abort ends the write early, and the remaining steps stay pending.
 */
export function applyDeviceWrite(
  context: ServiceContext,
  { preview, policy, snapshot }: DeviceWriteRequest,
  options: JobOptions = {},
): Promise<DeviceWriteReport> {
  const plan = preview.planByPolicy[policy];
  return runWithDeviceLock(context, async () => {
    if ((await context.files.getByteCount(snapshot.filePath)) !== snapshot.byteCount) {
      throw new Error(`The file of snapshot ${snapshot.id} does not hold ${snapshot.byteCount} bytes`);
    }
    await assertDeviceUnchanged(context, preview.capturedContacts);
    throwIfCancelled(options.signal);
    await linkBookToDevice(context, preview.book, plan);
    const report = await runSteps(context, listPlanSteps(plan), options);
    // The report must reach the user even if this fails. The next sync repeats the work and shows its error.
    await pullDeviceChanges(context).catch(() => undefined);
    return report;
  });
}
