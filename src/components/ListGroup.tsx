import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { Divider } from "react-native-paper";
import styled from "styled-components/native";

import { CardSurface } from "./Card";
import { MutedText } from "./ColoredText";
import { Column } from "./Stack";

type Props = { title?: string; children: ReactNode };

const Title = styled(MutedText)`
  padding: 8px 16px 0;
`;

const InsetDivider = styled(Divider)`
  margin: 0 16px;
`;

export function ListGroup({ title, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Column $gap="sm">
      {title !== undefined && (
        <Title role="heading" variant="labelLarge">
          {title}
        </Title>
      )}
      <CardSurface>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <InsetDivider />}
            {row}
          </Fragment>
        ))}
      </CardSurface>
    </Column>
  );
}
