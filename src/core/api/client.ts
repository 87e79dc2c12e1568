import createClient, { type Client } from "openapi-fetch";

import type { Clock, HttpTransport } from "../platform/types";
import type { TrustedClock } from "../time/TrustedClock";
import { ApiError } from "./ApiError";
import type { paths } from "./schema";
import type { ApiSchemas } from "./types";

/** Every call rejects with an `ApiError` unless the server answers with a success. */
export type ApiClient = Client<paths>;

export type ApiConnection = {
  baseUrl: string;
  transport: HttpTransport;
  deviceClock: Clock;
  clock: TrustedClock;
};

export type ApiCredentials = {
  getToken(): string | null;
  handleUnauthorized?(error: ApiError, token: string): void;
};

export function createApiClient(
  connection: ApiConnection,
  credentials?: ApiCredentials,
): ApiClient {
  return createClient<paths>({
    baseUrl: connection.baseUrl,
    fetch: async (request) => {
      const token = credentials?.getToken();
      if (token) {
        request.headers.set("Authorization", `Bearer ${token}`);
      }
      const response = await sendRequest(connection, request);
      if (response.ok) {
        return response;
      }
      const error = await parseErrorResponse(response);
      if (token && response.status === 401) {
        credentials?.handleUnauthorized?.(error, token);
      }
      throw error;
    },
  });
}

export async function getResponseData<Data>(result: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await result;
  if (data === undefined) {
    throw new ApiError("unexpectedResponse", "The response has no body");
  }
  return data;
}

async function sendRequest(connection: ApiConnection, request: Request): Promise<Response> {
  const sentAtMs = connection.deviceClock.getSnapshot().monotonicMs;
  const response = await connection.transport(request).catch((error: unknown) => {
    throw new ApiError("networkError", `${request.method} ${request.url} failed: ${error}`);
  });
  const serverTime = response.headers.get("X-Server-Time");
  if (serverTime === null) {
    // A proxy or a captive portal answered; its success must not discard unsent data.
    throw new ApiError("unexpectedResponse", "The response has no X-Server-Time", response.status);
  }
  const roundTripMs = connection.deviceClock.getSnapshot().monotonicMs - sentAtMs;
  await connection.clock.correctFromServer(Number(serverTime), roundTripMs);
  return response;
}

async function parseErrorResponse(response: Response): Promise<ApiError> {
  const body: ApiSchemas["ApiError"] | null = await response.json().catch(() => null);
  return body?.code
    ? new ApiError(body.code, body.message, response.status, body.fields)
    : new ApiError("unexpectedResponse", `HTTP ${response.status}`, response.status);
}
