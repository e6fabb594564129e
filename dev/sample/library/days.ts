export function daysFromNow(days: number): Date {
  const moment = new Date();
  moment.setDate(moment.getDate() + days);
  return moment;
}

/** The moment's day on this computer's calendar. Swedish dates are written YYYY-MM-DD. */
export function dayOf(moment: Date): string {
  return moment.toLocaleDateString("sv");
}
