import { prepareDatabase } from '../../../dev/scripts/processes.mjs';
import { generateVoice } from './audio';
import { serverEnvironment, startRedis } from './server';

export default async function setUpRun(): Promise<() => Promise<void>> {
  generateVoice('client');
  generateVoice('technician');
  const redis = await startRedis();
  prepareDatabase({ env: serverEnvironment, shouldReset: true });
  return redis.stop;
}
