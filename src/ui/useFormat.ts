import { createContext, use, useEffect, useState } from 'react';

import { createFormat, DEFAULT_TIME_ZONE, type Format } from '../i18n/format';

export const FormatContext = createContext<Format>(createFormat('el', DEFAULT_TIME_ZONE));

/** Returns the formatters for the current language and the account's time zone. */
export function useFormat(): Format {
  return use(FormatContext);
}

/** Returns the epoch time in milliseconds, and re-renders every `intervalMs`. */
export function useNow(intervalMs = 60_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}

/** Returns today's date (yyyy-MM-dd) in the account's time zone. */
export function useToday(): string {
  return useFormat().toDateValue(useNow());
}
