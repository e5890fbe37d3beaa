interface Emitter<Event> {
  subscribe(handler: (event: Event) => void): () => void;
  emit(event: Event): void;
}

/** Events emitted with no subscriber are queued for the first one, as native modules do on a cold start. */
export function createEmitter<Event>(): Emitter<Event> {
  const handlers = new Set<(event: Event) => void>();
  const queuedEvents: Event[] = [];
  return {
    subscribe(handler) {
      handlers.add(handler);
      queuedEvents.splice(0).forEach((event) => handler(event));
      return () => void handlers.delete(handler);
    },
    emit(event) {
      if (handlers.size === 0) queuedEvents.push(event);
      handlers.forEach((handler) => handler(event));
    },
  };
}
