import { MAX_CLIENT_FIELD_LENGTHS, type ClientDetails, isEmailAddress, parsePhoneNumbers } from './clientDetails';
import { MAX_PHONE_COUNT } from './clients';
import { suggestSalutation } from './salutation';
import { collapseWhitespace } from './text';

/** An entry of the phone's contact book, as it was typed there. */
export interface DeviceContact {
  id: string;
  name: string;
  phones: string[];
  email: string;
  address: string;
}

export type SkipReason = 'noNumber' | 'invalidNumber' | 'alreadyClient' | 'duplicateContact';

/** A contact with its valid numbers in E.164, which may be more than a client can hold. */
export interface ImportCandidate extends DeviceContact {
  hasAnyNumber: boolean;
}

export interface ImportPlan {
  added: { candidate: ImportCandidate; details: ClientDetails; omittedPhoneCount: number }[];
  skipped: { candidate: ImportCandidate; reason: SkipReason }[];
}

export function createImportCandidate(contact: DeviceContact): ImportCandidate {
  return {
    ...contact,
    name: collapseWhitespace(contact.name),
    phones: parsePhoneNumbers(contact.phones),
    hasAnyNumber: contact.phones.length > 0,
  };
}

/** `clientPhones` holds the numbers of named clients; an unnamed thread is merged into the imported client. */
export function getSkipReason(candidate: ImportCandidate, clientPhones: ReadonlySet<string>): SkipReason | null {
  if (!candidate.hasAnyNumber) return 'noNumber';
  if (candidate.phones.length === 0) return 'invalidNumber';
  return candidate.phones.some((phone) => clientPhones.has(phone)) ? 'alreadyClient' : null;
}

export function planImport(candidates: ImportCandidate[], clientPhones: ReadonlySet<string>): ImportPlan {
  const plan: ImportPlan = { added: [], skipped: [] };
  const importedPhones = new Set<string>();

  for (const candidate of candidates) {
    // Two people may share a landline: the first keeps it, and the second is imported with the other numbers.
    const unclaimedPhones = candidate.phones.filter((phone) => !importedPhones.has(phone));
    const reason = getSkipReason(candidate, clientPhones) ?? (unclaimedPhones.length === 0 ? 'duplicateContact' : null);
    if (reason) {
      plan.skipped.push({ candidate, reason });
      continue;
    }
    const phones = unclaimedPhones.slice(0, MAX_PHONE_COUNT);
    phones.forEach((phone) => importedPhones.add(phone));
    plan.added.push({
      candidate,
      details: buildClientDetails(candidate, phones),
      omittedPhoneCount: unclaimedPhones.length - phones.length,
    });
  }
  return plan;
}

function buildClientDetails(candidate: ImportCandidate, phones: string[]): ClientDetails {
  const name = truncateText(candidate.name, MAX_CLIENT_FIELD_LENGTHS.name);
  return {
    name,
    salutation: truncateText(suggestSalutation(name), MAX_CLIENT_FIELD_LENGTHS.salutation),
    phones,
    email: isEmailAddress(candidate.email.trim()) ? candidate.email.trim() : '',
    address: truncateText(collapseWhitespace(candidate.address), MAX_CLIENT_FIELD_LENGTHS.address),
    notes: '',
  };
}

/** Cuts at a code point, because the server refuses half of a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}
