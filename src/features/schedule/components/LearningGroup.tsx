import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { ChoiceChip } from "../../../components/ChoiceChip";
import { FieldMessage } from "../../../components/forms/FieldMessage";
import { SwitchField } from "../../../components/forms/SwitchField";
import type { IconName } from "../../../components/Icon";
import { ListGroup } from "../../../components/ListGroup";
import { Notice } from "../../../components/Notice";
import { Column, Row } from "../../../components/Stack";
import type { ChildSchedule } from "../../../core/api/types";
import { hasSuitableLesson } from "../../../core/lessons";
import { PRACTICE_TYPES, type PracticeType } from "../../../models/lesson";

type Props = { age: number; isLearningLocked: boolean; onOpenMembership?: () => void };

const TYPE_ICONS: Record<PracticeType, IconName> = {
  jigsaw: "puzzle-outline",
  dots: "vector-polyline",
  wordsearch: "text-search",
  quiz: "help-circle-outline",
};

const Details = styled(Column)`
  padding: 0 16px 16px;
`;

export function LearningGroup({ age, isLearningLocked, onOpenMembership }: Props) {
  const { t } = useTranslation("schedule");
  const { values, errors, setFieldValue } = useFormikContext<ChildSchedule>();
  const { learningOn, activityTypes } = values;

  function toggleType(toggledType: PracticeType) {
    // The order is fixed, so toggling a type twice leaves the schedule unchanged.
    const nextTypes = PRACTICE_TYPES.filter(
      (type) => activityTypes.includes(type) !== (type === toggledType),
    );
    setFieldValue("activityTypes", nextTypes);
  }

  return (
    <ListGroup>
      <>
        <SwitchField name="learningOn" title={t("learning.title")} />
        {learningOn && (
          <Details $gap="sm">
            <Row role="group" aria-label={t("fields.activityTypes")} $gap="sm" $isWrapping>
              {PRACTICE_TYPES.map((type) => (
                <ChoiceChip
                  key={type}
                  columnCount={2}
                  role="checkbox"
                  icon={TYPE_ICONS[type]}
                  label={t(`learning.types.${type}`)}
                  isSelected={activityTypes.includes(type)}
                  onPress={() => toggleType(type)}
                />
              ))}
            </Row>
            <FieldMessage
              error={errors.activityTypes?.toString()}
              hint={
                hasSuitableLesson(age, ["wordsearch"]) ? undefined : t("learning.wordSearchAge")
              }
            />
            {isLearningLocked && (
              <Notice
                icon="lock-outline"
                message={t("learning.needsMembership")}
                action={
                  onOpenMembership && {
                    label: t("learning.viewMembership"),
                    onPress: onOpenMembership,
                  }
                }
              />
            )}
          </Details>
        )}
      </>
      <SwitchField name="voiceOn" title={t("voice")} />
    </ListGroup>
  );
}
