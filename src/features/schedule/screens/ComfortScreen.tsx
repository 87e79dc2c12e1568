import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getComfortSettings } from "../../../atoms/tabletAtoms";
import { Button } from "../../../components/Button";
import { SwitchField } from "../../../components/forms/SwitchField";
import { ListGroup } from "../../../components/ListGroup";
import { Page } from "../../../components/Page";
import { SwitchRow } from "../../../components/SwitchRow";
import type { ChildSchedule } from "../../../core/api/types";
import { ComfortPreview } from "../components/ComfortPreview";

type Props = { nickname: string; age: number; footer: ReactNode; onBack: () => void };

const VISUAL_FIELD_NAMES = ["stillRobotOn", "plainSceneOn", "digitsHidden"] as const;

export function ComfortScreen({ nickname, age, footer, onBack }: Props) {
  const { t } = useTranslation("schedule", { keyPrefix: "comfort" });
  const { values, setFieldValue } = useFormikContext<ChildSchedule>();
  const settings = getComfortSettings(values, age);
  const followsAge = values.quietLookOn === null;

  const switches = (
    <>
      <ListGroup>
        {VISUAL_FIELD_NAMES.map((name) => (
          <SwitchField key={name} name={name} title={t(name)} description={t(`${name}Hint`)} />
        ))}
        <SwitchField
          name="slowSpeechOn"
          title={t("slowSpeechOn")}
          description={t(values.voiceOn ? "slowSpeechOnHint" : "slowSpeechNeedsVoice")}
        />
        <SwitchRow
          title={t("quietLookOn")}
          description={t(followsAge ? "quietLookOnHint" : "quietLookOverridden")}
          value={settings.isQuietLook}
          onValueChange={(isOn) => setFieldValue("quietLookOn", isOn)}
        />
      </ListGroup>
      {!followsAge && (
        <Button
          variant="text"
          icon="restore"
          label={t("followAge")}
          onPress={() => setFieldValue("quietLookOn", null)}
        />
      )}
    </>
  );

  return (
    <Page title={t("title")} onBack={onBack} footer={footer} secondaryColumn={switches}>
      <ComfortPreview label={t("preview", { name: nickname })} settings={settings} />
    </Page>
  );
}
