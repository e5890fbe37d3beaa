import { randomInt } from 'node:crypto';

/** A random Greek mobile number in E.164, so that parallel tests never read each other's SMS. */
export function createMobileNumber(): string {
  return `+30697${randomInt(1_000_000, 10_000_000)}`;
}
