import { type ApiClient, createApiClient } from "../api/client";
import type { ServiceContext } from "../services/types";

/** The tablet's device token and the client that sends it. */
export class DeviceCredentials {
  readonly api: ApiClient;
  private token: string | null = null;

  constructor(
    private readonly context: ServiceContext,
    handleRemoval: (removedToken: string) => void,
  ) {
    this.api = createApiClient(context.connection, {
      getToken: () => this.token,
      handleUnauthorized: (error, token) => {
        // Any other refusal leaves the timers, the locks and the PIN as they are.
        if (error.code === "deviceRemoved") {
          handleRemoval(token);
        }
      },
    });
  }

  async load(): Promise<void> {
    this.token = await this.context.dependencies.tokenStorage.getToken("device");
  }

  getToken(): string | null {
    return this.token;
  }

  async save(token: string): Promise<void> {
    await this.context.dependencies.tokenStorage.setToken("device", token);
    this.token = token;
  }

  /** Stops using the token but leaves it in storage. */
  unload(): void {
    this.token = null;
  }

  remove(): Promise<void> {
    return this.context.dependencies.tokenStorage.removeToken("device");
  }
}
