import { millisecondsInSecond } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Text } from "react-native-paper";
import styled from "styled-components/native";

import { useAccountQuery } from "../../../atoms/queries/account";
import { listChildren } from "../../../atoms/queries/children";
import { type FetchedChildSummary, useChildSummaries } from "../../../atoms/queries/dashboard";
import { useNow } from "../../../atoms/useNow";
import { useSelectedChild } from "../../../atoms/useSelectedChild";
import { MutedText } from "../../../components/ColoredText";
import { IconBadge } from "../../../components/IconBadge";
import { RadioCard } from "../../../components/RadioCard";
import { Fill, Row } from "../../../components/Stack";
import type { ApiSchemas } from "../../../core/api/types";
import { getChildStatus, getTabletContact } from "../../../core/overview/childStatus";
import { formatRemainingTime } from "../../../core/overview/formatTime";
import { parseReportedSession } from "../../../core/overview/reportedSession";
import { STATUS_APPEARANCES } from "../statusAppearances";

type OptionProps = {
  child: ApiSchemas["Child"];
  householdName: string | null;
  summary: FetchedChildSummary | undefined;
};

const REFRESH_INTERVAL_MS = 5 * millisecondsInSecond;
const MIN_OPTION_WIDTH = 156;
const NO_SESSION_APPEARANCE = { icon: "tablet", tone: "neutral" } as const;

const Options = styled(Row)`
  flex-wrap: wrap;
  align-items: stretch;
`;

const Option = styled(RadioCard)<{ $fontScale: number }>`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: ${({ $fontScale }) => MIN_OPTION_WIDTH * $fontScale}px;
  min-height: 60px;
  padding: 8px;
  gap: ${({ theme }) => theme.spacing.sm}px;
`;

function ChildOption({ child, householdName, summary }: OptionProps) {
  const { t } = useTranslation("dashboard");
  const { child: selectedChild, selectChild } = useSelectedChild();
  const { fontScale } = useWindowDimensions();
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const session = parseReportedSession(summary?.session ?? null);
  const contact = summary && getTabletContact(summary.child.tablet, summary.fetchedAtMs);
  const status = session && contact && getChildStatus(session, contact, nowMs);

  function describeStatus(): string {
    if (!status) {
      return t(child.tablet ? "switcher.notReported" : "switcher.noTablet");
    }
    if (status.session.timeRequest?.status === "pending") {
      return t("switcher.timeRequest");
    }
    const state = t(`status.${status.kind}`);
    if (contact === "away") {
      return t("switcher.expected", { state });
    }
    return status.countdown && contact === "online"
      ? t("switcher.countdown", { state, time: formatRemainingTime(status.countdown.remainingMs) })
      : state;
  }

  return (
    <Option
      isSelected={child.id === selectedChild?.id}
      onPress={() => selectChild(child.id)}
      $fontScale={fontScale}
    >
      <IconBadge
        {...(status ? STATUS_APPEARANCES[status.kind] : NO_SESSION_APPEARANCE)}
        size={32}
      />
      <Fill>
        <Text variant="titleSmall" numberOfLines={1}>
          {child.nickname}
        </Text>
        <MutedText variant="labelMedium">{describeStatus()}</MutedText>
        {householdName !== null && (
          <MutedText variant="bodySmall" numberOfLines={1}>
            {householdName}
          </MutedText>
        )}
      </Fill>
    </Option>
  );
}

function ChildOptions({ households }: { households: ApiSchemas["Household"][] }) {
  const { t } = useTranslation("dashboard");
  const summaries = useChildSummaries(households.map(({ id }) => id));

  return (
    <Options role="radiogroup" aria-label={t("switcher.label")} $gap="sm">
      {households.flatMap(({ name, children }) =>
        children.map((child) => (
          <ChildOption
            key={child.id}
            child={child}
            householdName={households.length > 1 ? name : null}
            summary={summaries.find((summary) => summary.child.id === child.id)}
          />
        )),
      )}
    </Options>
  );
}

/** Every child's state at a glance. Renders nothing on a tablet, or with no other child to select. */
export function ChildSwitcher() {
  const { child, isLocal } = useSelectedChild();
  const account = useAccountQuery().data;
  const hasOtherChild = listChildren(account).some(({ id }) => id !== child?.id);

  return !isLocal && account && hasOtherChild && <ChildOptions households={account.households} />;
}
