/** Why the model's answer was not used. The message never quotes a photo, a hint or a reply, so it may be logged. */
export class VlmFailure extends Error {
  /** The server itself is down or too slow, so the next photos would fare no better. */
  readonly unavailable: boolean;

  constructor(message: string, { unavailable = false } = {}) {
    super(message);
    this.unavailable = unavailable;
  }
}
