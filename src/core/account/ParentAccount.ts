import Joi from "joi";
import { atom } from "jotai";

import { type ApiClient, createApiClient, getResponseData } from "../api/client";
import { logError } from "../async/logError";
import type { ServiceContext } from "../services/types";
import type { RecordDefinition } from "../storage/RecordStorage";

export type ParentCredentials = { token: string; user: { id: string; email: string } };

export type SignedInParent = {
  id: string;
  email: string;
  /** True once this device is known to be the parent's own rather than the child's tablet. */
  isOwnDevice: boolean;
};

const signedInParentRecord: RecordDefinition<SignedInParent> = {
  key: "signedInParent",
  version: 1,
  schema: Joi.object({
    id: Joi.string().required(),
    email: Joi.string().required(),
    isOwnDevice: Joi.boolean().required(),
  }),
};

export const signedInParentAtom = atom<SignedInParent | null>(null);

/** The parent who is signed in on this device. */
export class ParentAccount {
  /** Sends the parent's token. A token that the server refuses signs the parent out. */
  readonly api: ApiClient;
  private token: string | null = null;

  constructor(private readonly context: ServiceContext) {
    this.api = createApiClient(context.connection, {
      getToken: () => this.token,
      handleUnauthorized: (_error, refusedToken) => {
        if (refusedToken === this.token) {
          this.clearCredentials().catch(logError);
        }
      },
    });
  }

  async load(): Promise<void> {
    const { records, dependencies, store } = this.context;
    // The iOS keychain outlives the app, so a token without its record is from an earlier install.
    const parent = await records.readValue(signedInParentRecord);
    try {
      this.token = parent && (await dependencies.tokenStorage.getToken("parent"));
    } catch (error) {
      // An unreadable token costs a sign-in; it must not stop the timers and the PIN.
      logError(error);
    }
    store.set(signedInParentAtom, this.token ? parent : null);
  }

  getToken(): string | null {
    return this.token;
  }

  async signIn({ token, user }: ParentCredentials): Promise<void> {
    await this.context.dependencies.tokenStorage.setToken("parent", token);
    this.token = token;
    await this.saveParent({ id: user.id, email: user.email, isOwnDevice: false });
  }

  /** Ends setup on a parent's phone; the app then opens on the dashboard. */
  async markAsOwnDevice(): Promise<void> {
    const parent = this.context.store.get(signedInParentAtom);
    if (parent) {
      await this.saveParent({ ...parent, isOwnDevice: true });
    }
  }

  /** Also works offline: the token is then deleted here and expires on the server. */
  async signOut(): Promise<void> {
    const { token } = this;
    await this.clearCredentials();
    if (token) {
      await this.revokeToken(token);
    }
  }

  /** A client for a token that is not stored, such as the one of a PIN reset. */
  createClientForToken(token: string): ApiClient {
    return createApiClient(this.context.connection, { getToken: () => token });
  }

  async isHouseholdMember(token: string, householdId: string): Promise<boolean> {
    const api = this.createClientForToken(token);
    const { households } = await getResponseData(api.GET("/api/v1/me"));
    return households.some(({ id }) => id === householdId);
  }

  /** Best effort: the caller has already discarded `token`, so a failure needs no handling. */
  async revokeToken(token: string): Promise<void> {
    await Promise.allSettled([this.createClientForToken(token).DELETE("/api/v1/auth/token")]);
  }

  private async clearCredentials(): Promise<void> {
    this.token = null;
    await this.context.dependencies.tokenStorage.removeToken("parent");
    await this.context.records.remove(signedInParentRecord);
    this.context.store.set(signedInParentAtom, null);
  }

  private async saveParent(parent: SignedInParent): Promise<void> {
    await this.context.records.write(signedInParentRecord, parent);
    this.context.store.set(signedInParentAtom, parent);
  }
}
