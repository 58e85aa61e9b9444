/** A source of notices beside the socket. An entry point may hand one in, and the app works without. */
export interface Notifier {
  /** Starts receiving for the user who has signed in. */
  register(): Promise<void>;
  /** The handler gets each notice as it was sent, and parses it. Returns the way to stop listening. */
  onNotification(handler: (notice: unknown) => void): () => void;
}
