import { useTranslation } from "react-i18next";

import { useSelectedChild } from "../../../atoms/useSelectedChild";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Notice } from "../../../components/Notice";
import { EmptyState } from "../../../components/StatusViews";
import type { RemoteLock } from "../hooks/useRemoteLock";

type Props = {
  lock: RemoteLock;
  isProminent?: boolean;
  onPairTablet: () => void;
  onOpenMembership: () => void;
};

export function RemoteLockNotice({ lock, isProminent, onPairTablet, onOpenMembership }: Props) {
  const { t } = useTranslation("remote", { keyPrefix: "locks" });
  const { child, role } = useSelectedChild();
  const textGroup = lock === "membership" && role === "coparent" ? "coparentMembership" : lock;
  const content = {
    icon: lock === "membership" ? "lock-outline" : "tablet",
    title: t(`${lock}.title`, { name: child?.nickname }),
    message: t(`${textGroup}.message`, { name: child?.nickname }),
  } as const;
  const action = {
    label: t(`${lock}.action`),
    onPress: lock === "membership" ? onOpenMembership : onPairTablet,
  };

  return isProminent ? (
    <Card>
      <EmptyState {...content}>
        <Button {...action} />
      </EmptyState>
    </Card>
  ) : (
    <Notice {...content} action={action} />
  );
}
