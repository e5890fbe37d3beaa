interface CallSuggestions {
  startedAt: string;
  suggestedName: string;
  suggestedAddress: string;
  suggestedVisitAt: string | null;
  suggestedQuoteDescription: string;
}

interface ClientHistory {
  client: { name: string; address: string; isHiddenNumber: boolean };
  appointments: readonly { createdAt: string; startAt: string }[];
  quotes: readonly { createdAt: string }[];
}

export type SuggestedAction =
  | { type: 'client'; name: string; address: string }
  | { type: 'visit'; startAt: string; address: string; note: string }
  | { type: 'quote'; description: string };

/** Returns what the call suggests and the technician has not done yet. It never proposes to replace a saved value. */
export function listSuggestedActions(
  call: CallSuggestions,
  { client, appointments, quotes }: ClientHistory,
  now: number,
): SuggestedAction[] {
  const actions: SuggestedAction[] = [];
  const isAfterCall = (row: { createdAt: string }) => row.createdAt >= call.startedAt;

  const name = client.name ? '' : call.suggestedName;
  const address = client.address ? '' : call.suggestedAddress;
  // All withheld callers share one thread, which cannot take one caller's details.
  if ((name || address) && !client.isHiddenNumber) actions.push({ type: 'client', name, address });

  const startAt = call.suggestedVisitAt;
  const isBooked = appointments.some((appointment) => appointment.startAt === startAt || isAfterCall(appointment));
  if (startAt && Date.parse(startAt) > now && !isBooked) {
    const visitAddress = call.suggestedAddress || client.address;
    actions.push({ type: 'visit', startAt, address: visitAddress, note: call.suggestedQuoteDescription });
  }

  if (call.suggestedQuoteDescription && !quotes.some(isAfterCall)) {
    actions.push({ type: 'quote', description: call.suggestedQuoteDescription });
  }
  return actions;
}
