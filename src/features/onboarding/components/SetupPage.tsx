import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { Page } from "../../../components/Page";
import { Row } from "../../../components/Stack";
import { SETUP_STEP_COUNT } from "../logic/setupSteps";

type Props = ComponentProps<typeof Page> & { stepNumber?: number };

const ProgressTrack = styled(Row)`
  justify-content: center;
  padding: 4px 0;
`;

const ProgressSegment = styled.View<{ $isReached: boolean }>`
  width: 24px;
  height: 6px;
  border-radius: 3px;
  background-color: ${({ theme, $isReached }) =>
    $isReached ? theme.colors.primary : theme.colors.primaryContainer};
`;

/** A page whose footer shows how far setup has come. */
export function SetupPage({ stepNumber, footer, ...pageProps }: Props) {
  const { t } = useTranslation("setup");

  return (
    <Page
      {...pageProps}
      footer={
        <>
          {stepNumber !== undefined && (
            <ProgressTrack
              accessible
              role="progressbar"
              aria-label={t("progress")}
              aria-valuemin={0}
              aria-valuemax={SETUP_STEP_COUNT}
              aria-valuenow={stepNumber}
              $gap="xs"
            >
              {Array.from({ length: SETUP_STEP_COUNT }, (_, index) => (
                <ProgressSegment key={index} $isReached={index < stepNumber} />
              ))}
            </ProgressTrack>
          )}
          {footer}
        </>
      }
    />
  );
}
