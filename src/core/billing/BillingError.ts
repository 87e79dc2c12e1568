export type BillingFailure = "cancelled" | "pending" | "refused" | "unreachable" | "alreadyOwned";

export class BillingError extends Error {
  constructor(
    readonly failure: BillingFailure,
    message: string,
  ) {
    super(message);
    this.name = "BillingError";
  }
}
