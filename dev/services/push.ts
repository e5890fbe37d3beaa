import type { Push, PushService } from '../../src/services/push';
import { createEmitter } from './emitter';

interface FakePushService extends PushService {
  isRegistered: boolean;
  receivedPushes: Push[];
  receivePush(push: Push): void;
  openPush(push: Push): void;
  changeToken(token: string): void;
}

export function createFakePushService(token = `dev-${Math.random().toString(36).slice(2)}`): FakePushService {
  const tokenEmitter = createEmitter<string>();
  const receiveEmitter = createEmitter<Push>();
  const openEmitter = createEmitter<Push>();
  const receivedPushes: Push[] = [];
  const service: FakePushService = {
    isRegistered: false,
    receivedPushes,
    async register() {
      service.isRegistered = true;
      return token;
    },
    async unregister() {
      service.isRegistered = false;
    },
    onTokenChange: tokenEmitter.subscribe,
    onReceive: receiveEmitter.subscribe,
    onOpen: openEmitter.subscribe,
    receivePush(push) {
      receivedPushes.push(push);
      receiveEmitter.emit(push);
    },
    openPush: openEmitter.emit,
    changeToken: tokenEmitter.emit,
  };
  return service;
}
