/** An error whose message is written for the user and can be shown as it is. */
export class Refusal extends Error {}

export function messageFor(error: unknown, otherwise: string): string {
  return error instanceof Refusal ? error.message : otherwise;
}
