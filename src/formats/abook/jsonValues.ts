import type { ReportWarning } from '../importResult';

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Reads a string or a number. A missing value is empty; any other is reported, and is empty too. */
export function readText(value: unknown, reportWarning: ReportWarning): string {
  if (typeof value === 'string') return value;
  if (typeof value === 'number') return String(value);
  if (value !== undefined && value !== null) reportWarning('unreadableValue', JSON.stringify(value));
  return '';
}

/** Reads a single value as a list of one. */
export function readList(value: unknown): unknown[] {
  if (value === undefined || value === null) return [];
  return Array.isArray(value) ? value : [value];
}
