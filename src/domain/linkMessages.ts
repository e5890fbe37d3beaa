export const MAX_LINK_MESSAGE_LENGTH = 500;

/** The link pages are in Greek, so these texts do not follow the technician's language. */
const DEFAULT_TEXTS = {
  quote: 'Δείτε την προσφορά μας και απαντήστε εδώ:',
  photo: 'Στείλτε μας φωτογραφίες της βλάβης, για να έρθουμε προετοιμασμένοι.',
  details: 'Συμπληρώστε τα στοιχεία σας, για να σας βρούμε εύκολα.',
};

export type LinkKind = keyof typeof DEFAULT_TEXTS;

export function buildDefaultLinkMessage(kind: LinkKind, businessName: string): string {
  return `${businessName}: ${DEFAULT_TEXTS[kind]}`;
}

export function appendLink(message: string, url: string): string {
  return `${message}\n${url}`;
}
