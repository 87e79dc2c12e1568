import { type ApiClient, createApiClient } from "../api/client";
import { logError } from "../async/logError";
import type { ServiceContext } from "../services/types";

/** The tablet's device token and the client that sends it. */
export class DeviceCredentials {
  readonly api: ApiClient;
  private token: string | null = null;
  private isLoadPending = false;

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

  /** Does not reject: after a keychain error the tablet works offline until `retryLoad` succeeds. */
  load(): Promise<void> {
    this.isLoadPending = true;
    return this.retryLoad();
  }

  /** Does nothing unless `load` failed. */
  async retryLoad(): Promise<void> {
    if (!this.isLoadPending) {
      return;
    }
    try {
      const token = await this.context.dependencies.tokenStorage.getToken("device");
      // `save` or `unload` may have run during the read.
      if (this.isLoadPending) {
        this.setToken(token);
      }
    } catch (error) {
      logError(error);
    }
  }

  getToken(): string | null {
    return this.token;
  }

  async save(token: string): Promise<void> {
    await this.context.dependencies.tokenStorage.setToken("device", token);
    this.setToken(token);
  }

  /** Stops using the token but leaves it in storage. */
  unload(): void {
    this.setToken(null);
  }

  remove(): Promise<void> {
    return this.context.dependencies.tokenStorage.removeToken("device");
  }

  private setToken(token: string | null): void {
    this.token = token;
    this.isLoadPending = false;
  }
}
