import { formatISO } from 'date-fns/formatISO';

/** The local time to the second keeps a new file from colliding with an earlier one. */
export function createFileName(
  subject: string,
  extension: 'json' | 'csv' | 'pdf',
  now: Date,
): string {
  const safeSubject = subject.replace(/[^\w\u00C0-\uD7FF]+/g, '-').replace(/^-|-$/g, '');
  const localTime = formatISO(now).slice(0, 19).replace('T', '-').replace(/:/g, '');
  return `broodbook-${safeSubject}-${localTime}.${extension}`;
}
