import type { ApiSchemas } from "./types";

export type ApiErrorCode = ApiSchemas["ErrorCode"] | "networkError" | "unexpectedResponse";

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** The HTTP status, or null when no response arrived. */
    readonly status: number | null = null,
    /** An error code for each rejected field. */
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
    this.name = "ApiError";
  }

  /** True when the same request may succeed later. */
  get isTransient(): boolean {
    return (
      this.status === null ||
      this.status === 429 ||
      this.status >= 500 ||
      this.code === "unexpectedResponse"
    );
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
