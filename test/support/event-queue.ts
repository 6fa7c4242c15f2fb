/** Delivers each event once, and holds it while nothing is subscribed, as on a cold start. */
export class EventQueue<Event> {
  private readonly listeners = new Set<(event: Event) => void>();
  private readonly heldEvents: Event[] = [];

  subscribe(listener: (event: Event) => void) {
    this.listeners.add(listener);
    this.heldEvents.splice(0).forEach((event) => listener(event));
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(event: Event) {
    if (this.listeners.size === 0) this.heldEvents.push(event);
    this.listeners.forEach((listener) => listener(event));
  }

  removeListeners() {
    this.listeners.clear();
  }
}
