import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { i18n } from '../../i18n';

/** Returns the client's name, else its first number, else "Hidden number". */
export function getClientDisplayName({ name, phones: [phone] }: { name: string; phones: string[] }): string {
  if (name) return name;
  return phone ? formatPhoneNumber(phone) : i18n.t('clients:hiddenNumber');
}
