import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import type { DeletionTarget } from "../../../atoms/queries/privacy";
import { Page } from "../../../components/Page";
import { signedInParentAtom } from "../../../core/account/ParentAccount";
import { ChildSwitcher } from "../../child-overview";
import { AboutGroup } from "../components/AboutGroup";
import { AccountGroup } from "../components/AccountGroup";
import { ChildGroup } from "../components/ChildGroup";
import { DataGroup } from "../components/DataGroup";
import { ThemeGroup } from "../components/ThemeGroup";
import type { OpenDestination } from "../types";

type Props = {
  onBack: () => void;
  onOpen: OpenDestination;
  onDelete: (target: DeletionTarget) => void;
};

export function SettingsMenuScreen({ onBack, onOpen, onDelete }: Props) {
  const { t } = useTranslation("settings");
  const isSignedIn = useAtomValue(signedInParentAtom) !== null;

  return (
    <Page
      title={t("title")}
      onBack={onBack}
      secondaryColumn={
        <>
          <ThemeGroup />
          <AboutGroup onOpen={onOpen} />
          {isSignedIn && <DataGroup onExport={() => onOpen("Export")} onDelete={onDelete} />}
        </>
      }
    >
      <AccountGroup onOpen={onOpen} />
      <ChildSwitcher />
      <ChildGroup onOpen={onOpen} />
    </Page>
  );
}
