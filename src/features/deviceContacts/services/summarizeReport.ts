import type { DeviceWriteStep } from '../../../domain/deviceSync/planDeviceWrite';
import type { DeviceWriteReport, StepReport } from './applyDeviceWrite';

interface ReportSummary {
  outcome: 'completed' | 'incomplete' | 'stopped';
  countByStatus: Record<'written' | 'failed' | 'skipped' | 'remaining', number>;
  writtenCountByKind: Record<DeviceWriteStep['kind'], number>;
  /** The steps that the report names, failures first. */
  problems: StepReport[];
}

export function summarizeReport({ stepReports, remainingCount }: DeviceWriteReport): ReportSummary {
  const written = stepReports.filter(({ status }) => status === 'written');
  const failed = stepReports.filter(({ status }) => status === 'failed');
  const skipped = stepReports.filter(({ status }) => status === 'conflict' || status === 'skipped');
  const writtenCountByKind = { add: 0, update: 0, remove: 0 };
  for (const { step } of written) writtenCountByKind[step.kind] += 1;

  let outcome: ReportSummary['outcome'] = written.length === stepReports.length ? 'completed' : 'incomplete';
  if (remainingCount > 0) outcome = 'stopped';
  return {
    outcome,
    countByStatus: {
      written: written.length,
      failed: failed.length,
      skipped: skipped.length,
      remaining: remainingCount,
    },
    writtenCountByKind,
    problems: [...failed, ...written.filter((report) => report.unstoredFieldNames?.length), ...skipped],
  };
}
