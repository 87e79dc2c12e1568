import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from "react-native-keychain";

import type { TokenKind, TokenStorage } from "../types";

function getServiceName(kind: TokenKind): string {
  return `app.lullwing.token.${kind}`;
}

export const keychainTokenStorage: TokenStorage = {
  getToken: async (kind) => {
    const credentials = await getGenericPassword({ service: getServiceName(kind) });
    return credentials ? credentials.password : null;
  },
  setToken: async (kind, token) => {
    await setGenericPassword(kind, token, {
      service: getServiceName(kind),
      // Readable in the background, and left out of backups that another device could restore.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  removeToken: async (kind) => {
    await resetGenericPassword({ service: getServiceName(kind) });
  },
};
