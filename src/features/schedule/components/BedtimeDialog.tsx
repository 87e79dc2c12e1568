import { FormikProvider } from "formik";
import Joi from "joi";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { useServices } from "../../../atoms/serviceAtoms";
import { ChoiceChip } from "../../../components/ChoiceChip";
import { MutedText } from "../../../components/ColoredText";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { FieldMessage } from "../../../components/forms/FieldMessage";
import { TimeField } from "../../../components/forms/TimeField";
import { Row } from "../../../components/Stack";
import { useSchemaForm } from "../../../core/forms/useSchemaForm";
import { type Weekday, WEEKDAYS } from "../../../core/session";
import { TimeZoneNotice } from "../../child-overview";
import { classifyUnusualBedtime } from "../logic/bedtimes";
import { toggleItem } from "../logic/toggleItem";

type Props = {
  weekday: Weekday;
  bedtime: string | null;
  /** The time that is offered when `bedtime` is null. */
  suggestedTime: string;
  timeZone: string;
  onConfirm: (weekdays: Weekday[], bedtime: string | null) => void;
  onCancel: () => void;
};

const BEDTIME_SCHEMA = Joi.object({
  time: Joi.string().required(),
  weekdays: Joi.array().min(1),
});

export function BedtimeDialog(props: Props) {
  const { weekday, bedtime, suggestedTime, timeZone, onConfirm, onCancel } = props;
  const { t } = useTranslation("schedule");
  const { uses24HourClock } = useServices().dependencies;
  const form = useSchemaForm({
    schema: BEDTIME_SCHEMA,
    initialValues: {
      hasBedtime: bedtime !== null,
      time: bedtime ?? suggestedTime,
      weekdays: [weekday],
    },
    onSubmit: (values) => onConfirm(values.weekdays, values.hasBedtime ? values.time : null),
  });
  const { hasBedtime, time, weekdays } = form.values;
  const unusualKind = classifyUnusualBedtime(time);
  const isEveryDay = weekdays.length === WEEKDAYS.length;

  function removeBedtime() {
    // The hidden time field must hold a valid time, both to submit and to mount again.
    form.setValues({ weekdays, hasBedtime: false, time: time || form.initialValues.time });
  }

  return (
    <ConfirmDialog
      isVisible
      title={t("bedtime.title")}
      confirmLabel={t("bedtime.confirm")}
      onConfirm={form.submitForm}
      onCancel={onCancel}
    >
      <TimeZoneNotice timeZone={timeZone} />
      <FormikProvider value={form}>
        <Row role="radiogroup" aria-label={t("bedtime.title")} $gap="sm" $isWrapping>
          <ChoiceChip
            role="radio"
            columnCount={2}
            label={t("bedtime.atTime")}
            isSelected={hasBedtime}
            onPress={() => form.setFieldValue("hasBedtime", true)}
          />
          <ChoiceChip
            role="radio"
            columnCount={2}
            label={t("bedtime.none")}
            isSelected={!hasBedtime}
            onPress={removeBedtime}
          />
        </Row>
        {hasBedtime ? (
          <TimeField
            name="time"
            uses24HourClock={uses24HourClock}
            hint={unusualKind ? t(`bedtime.${unusualKind}`) : undefined}
          />
        ) : (
          <MutedText variant="bodyMedium">{t("bedtime.noneHint")}</MutedText>
        )}
        <Text variant="titleSmall">{t("bedtime.days")}</Text>
        <Row $gap="xs" $isWrapping>
          {WEEKDAYS.map((day) => (
            <ChoiceChip
              key={day}
              role="checkbox"
              columnCount={4}
              label={t(`shortWeekdays.${day}`)}
              accessibilityLabel={t(`weekdays.${day}`)}
              isSelected={weekdays.includes(day)}
              onPress={() => form.setFieldValue("weekdays", toggleItem(weekdays, day))}
            />
          ))}
          <ChoiceChip
            role="checkbox"
            columnCount={4}
            label={t("bedtime.allDays")}
            accessibilityLabel={t("bedtime.allDaysLabel")}
            isSelected={isEveryDay}
            onPress={() => form.setFieldValue("weekdays", isEveryDay ? [weekday] : [...WEEKDAYS])}
          />
        </Row>
        <FieldMessage error={form.errors.weekdays ? t("errors.noWeekday") : undefined} />
      </FormikProvider>
    </ConfirmDialog>
  );
}
