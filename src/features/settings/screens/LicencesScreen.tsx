import { useState } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import licences from "../../../../assets/licences.json";
import { MutedText } from "../../../components/ColoredText";
import { Icon } from "../../../components/Icon";
import { ListGroup } from "../../../components/ListGroup";
import { ListRowContent, PressableRow } from "../../../components/ListRow";
import { Page } from "../../../components/Page";

type Props = { onBack: () => void };

const LicenceText = styled(MutedText)`
  padding: 0 16px 16px;
`;

function LicenceRow({ name, licence, copyright, textIndex }: (typeof licences.packages)[number]) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <PressableRow aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRowContent title={name} description={licence} />
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} />
      </PressableRow>
      {isExpanded && (
        <LicenceText variant="bodySmall" selectable>
          {`${copyright}\n\n${licences.texts[textIndex]}`.trim()}
        </LicenceText>
      )}
    </>
  );
}

export function LicencesScreen({ onBack }: Props) {
  const { t } = useTranslation("settings");

  return (
    <Page title={t("licences.title")} onBack={onBack}>
      <MutedText variant="bodyMedium">{t("licences.introduction")}</MutedText>
      <ListGroup>
        {licences.packages.map((entry) => (
          <LicenceRow key={entry.name} {...entry} />
        ))}
      </ListGroup>
    </Page>
  );
}
