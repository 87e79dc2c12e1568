import { useAtomValue } from "jotai";

import { ListGroup } from "../../../components/ListGroup";
import { LoadingState } from "../../../components/StatusViews";
import type { ScreenTimePermission } from "../../../core/platform/screenTime";
import { protectionStatusAtom } from "../../../core/tablet/Protection";
import { listRelevantPermissions } from "../logic/protectionLevel";
import { PermissionRow } from "./PermissionRow";

type Props = { onAnswered?: (permission: ScreenTimePermission) => void };

/** This device's permissions, except usage access, which `AllowedAppsCard` asks for. */
export function PermissionList({ onAnswered }: Props) {
  const permissions = useAtomValue(protectionStatusAtom)?.permissions;
  if (!permissions) {
    return <LoadingState />;
  }

  return (
    <ListGroup>
      {listRelevantPermissions({ permissions, hasAllowedApps: false }).map((permission) => (
        <PermissionRow
          key={permission}
          permission={permission}
          status={permissions[permission]}
          onAnswered={onAnswered}
        />
      ))}
    </ListGroup>
  );
}
