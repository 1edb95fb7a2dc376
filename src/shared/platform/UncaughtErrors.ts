export interface UncaughtErrors {
  /** The platform handles the error once `listener` has settled. Returns the function that unsubscribes. */
  subscribe(listener: (error: unknown) => Promise<void>): () => void;
}
