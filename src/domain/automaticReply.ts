/** Returns the SMS that the server sends for `reply`. `lastDayOff` (yyyy-MM-dd) fills `{date}`. */
export function buildAutomaticReply(reply: string, businessName: string, lastDayOff: string | null = null): string {
  const [, month, day] = lastDayOff?.split('-').map(Number) ?? [];
  const text = lastDayOff ? reply.trim().replaceAll('{date}', `${day}/${month}`) : reply.trim();
  return text.includes(businessName) ? text : `${businessName}: ${text}`;
}
