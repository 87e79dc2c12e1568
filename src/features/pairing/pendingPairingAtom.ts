import Joi from "joi";

import { createRecordAtom } from "../../atoms/recordAtom";
import type { ApiSchemas } from "../../core/api/types";

/** Stored, so that a code which a parent is already typing still works after a restart. */
export const pendingPairingAtom = createRecordAtom<ApiSchemas["Pairing"] | null>(
  {
    key: "pendingPairing",
    version: 1,
    schema: Joi.object({
      code: Joi.string().required(),
      secret: Joi.string().required(),
      expiresAt: Joi.string().required(),
    }).allow(null),
  },
  null,
);
