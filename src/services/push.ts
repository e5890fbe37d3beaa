export interface Push {
  title: string;
  body: string;
  /** The app route that a tap opens. */
  path: string | null;
}

/** Each `on…` method returns a function that removes its handler. */
export interface PushService {
  /** Returns the device token. It needs no notification permission. */
  register(): Promise<string>;
  /** Removes the pushes already shown and invalidates the device token. */
  unregister(): Promise<void>;
  onTokenChange(handler: (token: string) => void): () => void;
  /** Reports pushes that arrive while the app is in the foreground. */
  onReceive(handler: (push: Push) => void): () => void;
  /** Reports taps, including one that happened before `handler` was added, such as the tap that launched the app. */
  onOpen(handler: (push: Push) => void): () => void;
}
