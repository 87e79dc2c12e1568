import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { FormikProvider } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { AppBarAction } from "../../../components/AppBar";
import { Notice } from "../../../components/Notice";
import { Page } from "../../../components/Page";
import type { ApiSchemas, ChildSchedule } from "../../../core/api/types";
import { useScheduleEditor } from "../hooks/useScheduleEditor";
import { ComfortScreen } from "../screens/ComfortScreen";
import { NextActivitiesScreen } from "../screens/NextActivitiesScreen";
import { BedtimeCard } from "./BedtimeCard";
import { ExtrasGroup } from "./ExtrasGroup";
import { LearningGroup } from "./LearningGroup";
import { RhythmCard } from "./RhythmCard";
import { SaveFooter } from "./SaveFooter";

type Props = {
  child: ApiSchemas["ChildProfile"];
  savedSchedule: ChildSchedule;
  title: string;
  actions: AppBarAction[];
  notices: ReactNode;
  isLearningLocked: boolean;
  onOpenMembership?: () => void;
  onSaved: () => void;
};

const Stack = createNativeStackNavigator<{
  ScheduleOverview: undefined;
  NextActivities: undefined;
  Comfort: undefined;
}>();

/** One form across three pages, any of which saves all of it. Give it the child's id as `key`. */
export function ScheduleEditor({
  child: { id: childId, nickname, age },
  savedSchedule,
  title,
  actions,
  notices,
  isLearningLocked,
  onOpenMembership,
  onSaved,
}: Props) {
  const { t } = useTranslation("schedule");
  const editor = useScheduleEditor({ childId, age, savedSchedule, onSaved });
  const footer = <SaveFooter editor={editor} nickname={nickname} />;

  return (
    <FormikProvider value={editor.form}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ScheduleOverview">
          {({ navigation }) => (
            <Page
              title={title}
              actions={actions}
              footer={footer}
              secondaryColumn={
                <>
                  <LearningGroup
                    age={age}
                    isLearningLocked={isLearningLocked}
                    onOpenMembership={onOpenMembership}
                  />
                  <ExtrasGroup
                    nickname={nickname}
                    age={age}
                    onOpenNextActivities={() => navigation.navigate("NextActivities")}
                    onOpenComfort={() => navigation.navigate("Comfort")}
                  />
                </>
              }
            >
              {editor.hasConflict && (
                <Notice
                  tone="warning"
                  title={t("status.conflictTitle")}
                  message={t("status.conflict")}
                  action={{
                    label: t("status.restoreChanges"),
                    onPress: editor.restoreRejectedChanges,
                  }}
                />
              )}
              {notices}
              <RhythmCard savedRhythm={editor.baseSchedule} />
              <BedtimeCard savedSchedule={editor.baseSchedule} />
            </Page>
          )}
        </Stack.Screen>
        <Stack.Screen name="NextActivities">
          {({ navigation }) => (
            <NextActivitiesScreen nickname={nickname} footer={footer} onBack={navigation.goBack} />
          )}
        </Stack.Screen>
        <Stack.Screen name="Comfort">
          {({ navigation }) => (
            <ComfortScreen
              nickname={nickname}
              age={age}
              footer={footer}
              onBack={navigation.goBack}
            />
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </FormikProvider>
  );
}
