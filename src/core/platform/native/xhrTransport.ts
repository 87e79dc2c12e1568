import type { HttpTransport } from "../types";

const REQUEST_TIMEOUT_MS = 10_000;
const FORWARDED_HEADER_NAMES = ["Content-Type", "X-Server-Time"];

/**
 * React Native's `fetch` settles through a timer, and timers can stall while the Android app is in
 * the background. `XMLHttpRequest` uses none, and its timeout runs natively.
 */
export function createXhrTransport(createXhr: () => XMLHttpRequest): HttpTransport {
  return async (request) => {
    const body = await request.text();
    return new Promise((resolve, reject) => {
      const xhr = createXhr();
      xhr.open(request.method, request.url);
      xhr.timeout = REQUEST_TIMEOUT_MS;
      request.headers.forEach((value: string, name: string) => xhr.setRequestHeader(name, value));
      xhr.onload = () => resolve(buildResponse(xhr));
      xhr.onerror = () => reject(new Error("Network request failed"));
      xhr.ontimeout = () => reject(new Error(`No response within ${REQUEST_TIMEOUT_MS} ms`));
      xhr.send(body || null);
    });
  };
}

function buildResponse(xhr: XMLHttpRequest): Response {
  const headers = new Headers();
  for (const name of FORWARDED_HEADER_NAMES) {
    const value = xhr.getResponseHeader(name);
    if (value) {
      headers.set(name, value);
    }
  }
  return new Response(xhr.responseText || null, { status: xhr.status, headers });
}
