import { millisecondsInMinute } from "date-fns/constants";
import { FormikProvider } from "formik";
import Joi from "joi";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { ChoiceChip } from "../../../components/ChoiceChip";
import { MutedText } from "../../../components/ColoredText";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { TimeField } from "../../../components/forms/TimeField";
import { Row } from "../../../components/Stack";
import { useSchemaForm } from "../../../core/forms/useSchemaForm";
import { getTonightBedtime } from "../../../core/overview/childStatus";
import { formatClockTime } from "../../../core/overview/formatTime";
import { resolveTonightTime, type Session } from "../../../core/session";
import { TimeZoneNotice } from "../../child-overview";

type Props = {
  session: Session;
  /** `bedtimeAt` is null for "now". */
  onConfirm: (bedtimeAt: number | null) => void;
  onCancel: () => void;
};

const DEFAULT_LEAD_MS = 30 * millisecondsInMinute;
const TIMINGS = ["now", "atTime"] as const;
const FORM_SCHEMA = Joi.object({ time: Joi.string().required() });

type Timing = (typeof TIMINGS)[number];

function getSuggestedTime(session: Session): string {
  const suggestedAtMs = getTonightBedtime(session) ?? session.updatedAt + DEFAULT_LEAD_MS;
  return formatClockTime(suggestedAtMs, session.schedule.timeZone, true);
}

export function BedtimeDialog({ session, onConfirm, onCancel }: Props) {
  const { t } = useTranslation("remote", { keyPrefix: "bedtime" });
  const { clock, dependencies } = useServices();
  const { timeZone } = session.schedule;
  const [timing, setTiming] = useState<Timing>("now");
  const form = useSchemaForm({
    schema: FORM_SCHEMA,
    initialValues: { time: getSuggestedTime(session) },
    onSubmit: ({ time }, { setFieldError }) => {
      const bedtimeAt = resolveTonightTime(time, clock.getNowMs(), timeZone);
      if (bedtimeAt > clock.getNowMs()) {
        onConfirm(bedtimeAt);
      } else {
        setFieldError("time", t("timePassed"));
      }
    },
  });

  function selectTiming(option: Timing): void {
    // The time field needs a valid value when it mounts again.
    if (option === "now") {
      form.resetForm();
    }
    setTiming(option);
  }

  return (
    <ConfirmDialog
      isVisible
      title={t("title")}
      confirmLabel={t(`${timing}.confirm`)}
      onConfirm={timing === "now" ? () => onConfirm(null) : form.submitForm}
      onCancel={onCancel}
    >
      <Row role="radiogroup" aria-label={t("timing")} $gap="sm" $isWrapping>
        {TIMINGS.map((option) => (
          <ChoiceChip
            key={option}
            role="radio"
            label={t(`${option}.label`)}
            isSelected={option === timing}
            onPress={() => selectTiming(option)}
          />
        ))}
      </Row>
      {timing === "atTime" && (
        <FormikProvider value={form}>
          <TimeZoneNotice timeZone={timeZone} />
          <TimeField name="time" uses24HourClock={dependencies.uses24HourClock} />
        </FormikProvider>
      )}
      <MutedText variant="bodyMedium">{t(`${timing}.explanation`)}</MutedText>
    </ConfirmDialog>
  );
}
