import { useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';

type Snapshot = { content: ReactNode; isOwnerMounted: boolean };

function createContentStore(content: ReactNode) {
  let snapshot: Snapshot = { content, isOwnerMounted: true };
  const listeners = new Set<() => void>();
  return {
    getSnapshot: (): Snapshot => snapshot,
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    publish(nextSnapshot: Snapshot): void {
      snapshot = nextSnapshot;
      listeners.forEach((listener) => listener());
    },
  };
}

function PortalContent({ store }: { store: ReturnType<typeof createContentStore> }) {
  const { content, isOwnerMounted } = useSyncExternalStore(store.subscribe, store.getSnapshot);
  return (
    <View aria-hidden={!isOwnerMounted} style={{ pointerEvents: isOwnerMounted ? 'auto' : 'none' }}>
      {content}
    </View>
  );
}

/**
 * Returns an element that renders `content` inside a portal, synchronously with the caller. The portal itself
 * updates one render late, which resets the cursor of a controlled input. Once the caller has unmounted, the
 * content ignores touches, so that a second tap during the closing animation does not repeat an action.
 */
export function usePortalContent(content: ReactNode): ReactNode {
  const [store] = useState(() => createContentStore(content));
  useLayoutEffect(() => {
    store.publish({ content, isOwnerMounted: true });
    return () => store.publish({ content, isOwnerMounted: false });
  }, [content, store]);
  return <PortalContent store={store} />;
}
