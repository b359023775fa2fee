import { formatISO } from 'date-fns';

/** Returns `date` with the device's UTC offset, from which the server derives the local day. */
export function formatCapturedAt(date: Date): string {
  return formatISO(date);
}
