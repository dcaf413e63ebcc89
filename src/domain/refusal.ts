/**
 * A rule said no. The message is shown to the person as it stands, so it names the cause and
 * never quotes what they wrote.
 */
export class Refusal extends Error {
  /** `field` is one that may have to be scrolled to. */
  constructor(
    message: string,
    readonly field?: 'reminder',
  ) {
    super(message);
  }
}
