import { i18n } from '../../../i18n';
import { BluetoothError } from '../../../platform/bluetooth';
import { toTransferError, type TransferError } from '../../../protocol/errors';
import type { Offer } from '../../../protocol/messages';
import type { IconName } from '../../../ui/Icon';
import type { Tone } from '../../../ui/theme/colors';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

const APPEARANCE_BY_PROBLEM = {
  poweredOff: { icon: 'bluetooth-disabled', tone: 'warning' },
  permissionDenied: { icon: 'lock-outline', tone: 'warning' },
  locationOff: { icon: 'location-off', tone: 'warning' },
  unsupported: { icon: 'bluetooth-disabled', tone: 'warning' },
  cannotAdvertise: { icon: 'portable-wifi-off', tone: 'warning' },
  unreachable: { icon: 'phonelink-erase', tone: 'danger' },
  busy: { icon: 'hourglass-top', tone: 'warning' },
  disconnected: { icon: 'link-off', tone: 'danger' },
  timedOut: { icon: 'timer-off', tone: 'warning' },
  rejected: { icon: 'block', tone: 'warning' },
  cancelled: { icon: 'close', tone: 'primary' },
  peerCancelled: { icon: 'close', tone: 'warning' },
  codesDiffer: { icon: 'gpp-bad', tone: 'danger' },
  peerNewer: { icon: 'system-update', tone: 'warning' },
  peerOlder: { icon: 'system-update', tone: 'warning' },
  corrupted: { icon: 'error-outline', tone: 'danger' },
  tooLarge: { icon: 'error-outline', tone: 'danger' },
  diskFull: { icon: 'sd-card-alert', tone: 'danger' },
  peerDiskFull: { icon: 'sd-card-alert', tone: 'danger' },
  tooManyAttempts: { icon: 'gpp-maybe', tone: 'warning' },
  unexpected: { icon: 'error-outline', tone: 'danger' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type Problem = keyof typeof APPEARANCE_BY_PROBLEM;

interface ProblemDescription {
  problem: Problem;
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

function getFailureProblem({ reason, isRemote, cause }: TransferError): Problem {
  if (cause instanceof BluetoothError) return cause.problem;
  if (isRemote && reason === 'cancelled') return 'peerCancelled';
  return isRemote && reason === 'diskFull' ? 'peerDiskFull' : reason;
}

/** Returns what went wrong and what to do about it, for a Bluetooth error or a failed transfer. */
export function describeProblem(error: unknown, peerName = ''): ProblemDescription {
  const problem = getFailureProblem(toTransferError(error));
  return {
    problem,
    ...APPEARANCE_BY_PROBLEM[problem],
    title: i18n.t(`transfer.problems.${problem}.title`, { peerName }),
    message: i18n.t(`transfer.problems.${problem}.message`, { peerName }),
  };
}

export function formatPeerTag(advertisementId: string): string {
  return i18n.t('transfer.deviceTag', { tag: advertisementId });
}

/** Returns the quoted name of a book or group, or the count of single contacts. */
export function formatPackageName({ isSelection, itemCount, bookName }: Offer): string {
  return isSelection
    ? i18n.t('common.contactCount', { count: itemCount })
    : i18n.t('transfer.quotedName', { name: bookName });
}

/** Rounds up, to at least one second. */
export function formatDuration(durationSeconds: number): string {
  const seconds = Math.max(1, Math.ceil(durationSeconds));
  if (seconds < SECONDS_PER_MINUTE) return i18n.t('transfer.duration.seconds', { seconds });
  const minutes = Math.ceil(seconds / SECONDS_PER_MINUTE);
  if (minutes < MINUTES_PER_HOUR) return i18n.t('transfer.duration.minutes', { minutes });
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  return i18n.t('transfer.duration.hours', { hours, minutes: minutes % MINUTES_PER_HOUR });
}
