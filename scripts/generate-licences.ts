import { writeFileSync } from "node:fs";
import path from "node:path";

import { buildLicenceList } from "./licences";
import { ROOT_DIRECTORY } from "./services/settings";

writeFileSync(
  path.join(ROOT_DIRECTORY, "assets/licences.json"),
  `${JSON.stringify(buildLicenceList(ROOT_DIRECTORY), null, 2)}\n`,
);
