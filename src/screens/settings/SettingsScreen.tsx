import { router } from "expo-router";
import { useState } from "react";
import { LIMITS } from "../../domain/records";
import type { Profile } from "../../domain/records";
import { Header } from "../../layout/Header";
import { Screen } from "../../layout/Screen";
import type { ProfileFields as ProfileValues } from "../../state/actions/profile";
import { useActions, useRecords } from "../../state/hooks";
import { Card } from "../../ui/Card";
import { ChoiceGroup } from "../../ui/ChoiceGroup";
import { LinkRow } from "../../ui/LinkRow";
import { ProfileFields } from "../shared/ProfileFields";
import { ResetSheet } from "./ResetSheet";

const text = {
  title: "الإعدادات",
  textSize: "حجم الخط",
  about: "عن بوصلتي",
  aboutDescription: "الغاية والخصوصية والمصادر",
  reset: "حذف كل بياناتي",
  resetDescription: "للبدء من جديد، أو قبل إعطاء الهاتف لغيري",
};

const TEXT_SIZES = [
  { id: "normal", label: "عادي" },
  { id: "large", label: "كبير" },
] as const;

export function SettingsScreen() {
  const profile = useRecords((records) => records.profile);
  const [isResetting, setIsResetting] = useState(false);
  return (
    <Screen header={<Header title={text.title} />}>
      {profile && <ProfileSettings profile={profile} />}
      <LinkRow
        icon="info"
        title={text.about}
        description={text.aboutDescription}
        onPress={() => router.push("/about")}
      />
      <LinkRow
        icon="trash"
        tint="error"
        title={text.reset}
        description={text.resetDescription}
        onPress={() => setIsResetting(true)}
      />
      {isResetting && <ResetSheet onClose={() => setIsResetting(false)} />}
    </Screen>
  );
}

function ProfileSettings({ profile }: { profile: Profile }) {
  const { saveProfile } = useActions();
  const [values, setValues] = useState<ProfileValues>({
    firstName: profile.firstName,
    grade: profile.grade,
    textSize: profile.textSize,
  });

  function updateValues(changes: Partial<ProfileValues>): void {
    const nextValues = { ...values, ...changes };
    setValues(nextValues);
    // An over-limit name stays in its field, with a message, and does not block the other settings.
    const isNameValid = nextValues.firstName.length <= LIMITS.nameLength;
    saveProfile(isNameValid ? nextValues : { ...nextValues, firstName: profile.firstName });
  }

  return (
    <>
      <ProfileFields
        grade={values.grade}
        firstName={values.firstName}
        onChangeGrade={(grade) => updateValues({ grade })}
        onChangeName={(firstName) => updateValues({ firstName })}
      />
      <Card>
        <ChoiceGroup
          label={text.textSize}
          options={TEXT_SIZES}
          value={values.textSize}
          onChange={(textSize) => updateValues({ textSize })}
        />
      </Card>
    </>
  );
}
