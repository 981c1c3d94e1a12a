/** Formats the local calendar date of `date` as `YYYY-MM-DD`. `toISOString` would use UTC. */
export function formatIsoDate(date: Date): string {
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/** Returns local noon of `isoDate`, a time that no daylight saving transition skips. */
export function parseIsoDate(isoDate: string): Date {
  return new Date(`${isoDate}T12:00:00`);
}

export function getIsoDateYear(isoDate: string): number {
  return Number(isoDate.slice(0, 4));
}
