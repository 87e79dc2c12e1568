import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import styled from "styled-components/native";

import { useServices } from "../../../atoms/serviceAtoms";
import { Button } from "../../../components/Button";
import { MutedText } from "../../../components/ColoredText";
import { Hero } from "../../../components/Hero";
import { Notice } from "../../../components/Notice";
import { Page } from "../../../components/Page";
import { logError } from "../../../core/async/logError";
import { tabletNoticesAtom } from "../../../core/tablet/notices";
import { WelcomeHighlights } from "../components/WelcomeHighlights";

type Props = { onSignIn: () => void; onPair: () => void };

/** In a shorter window the highlights would be cut off by the buttons. */
const HIGHLIGHTS_MIN_WINDOW_HEIGHT = 800;

const Disclaimer = styled(MutedText)`
  padding: 4px 40px;
`;

export function OnboardingScreen({ onSignIn, onPair }: Props) {
  const { t } = useTranslation(["setup", "common"]);
  const { tablet } = useServices();
  const wasRemoved = useAtomValue(tabletNoticesAtom).includes("tabletRemoved");
  const { height, fontScale } = useWindowDimensions();

  return (
    <Page
      hero={
        <Hero
          isLarge={!wasRemoved}
          title={t("common:appName")}
          message={wasRemoved ? undefined : t("welcome.tagline")}
        />
      }
      footer={
        <>
          <Button icon="email-outline" label={t("welcome.signIn")} onPress={onSignIn} />
          <Button variant="secondary" icon="tablet" label={t("welcome.pair")} onPress={onPair} />
          <Disclaimer variant="bodySmall" $isCentered>
            {t("welcome.disclaimer")}
          </Disclaimer>
        </>
      }
    >
      {wasRemoved && (
        <Notice
          tone="warning"
          title={t("welcome.removedTitle")}
          message={t("welcome.removedMessage")}
          action={{
            label: t("welcome.dismiss"),
            onPress: () => tablet.dismissNotice("tabletRemoved").catch(logError),
          }}
        />
      )}
      {height / fontScale >= HIGHLIGHTS_MIN_WINDOW_HEIGHT && <WelcomeHighlights />}
    </Page>
  );
}
