/** Keeps the latest event that was emitted without a subscriber, and delivers it to the next one. */
export class BufferedEmitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();
  private pendingEvent: Event | null = null;

  emit(event: Event): void {
    this.pendingEvent = this.listeners.size === 0 ? event : null;
    this.listeners.forEach(listener => listener(event));
  }

  /** Returns a function that unsubscribes. */
  subscribe(listener: (event: Event) => void): () => void {
    this.listeners.add(listener);
    if (this.pendingEvent !== null) {
      this.emit(this.pendingEvent);
    }
    return () => {
      this.listeners.delete(listener);
    };
  }
}
