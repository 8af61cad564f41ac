import { useState } from "react";
import { LIMITS } from "../../domain/records";
import type { Grade } from "../../domain/vocabulary";
import { Screen } from "../../layout/Screen";
import { useActions } from "../../state/hooks";
import { AppText, Heading } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Column, Row } from "../../ui/Flex";
import { Icon } from "../../ui/Icon";
import { useColors } from "../../ui/theme";
import { APP_NAME } from "../shared/labels";
import { ProfileFields } from "../shared/ProfileFields";
import { TypeOrbit } from "./TypeOrbit";

const text = {
  purpose: "عشر مراحل أتعرّف فيها إلى نفسي،\nوأختار المهنة التي تناسبني.",
  start: "أبدأ",
  privacy: "إجاباتي تبقى على هذا الهاتف",
};

export function WelcomeScreen() {
  const { saveProfile } = useActions();
  const { textSecondary } = useColors();
  const [grade, setGrade] = useState<Grade>();
  const [firstName, setFirstName] = useState("");
  const [submitCount, setSubmitCount] = useState(0);

  function submitProfile(): void {
    // Saving the profile removes this route, and the router opens Stage Map.
    if (grade && firstName.length <= LIMITS.nameLength)
      saveProfile({ grade, firstName, textSize: "normal" });
    else setSubmitCount(submitCount + 1);
  }

  return (
    <Screen footer={<Button title={text.start} onPress={submitProfile} />}>
      <Column gap={0} align="center" style={{ flexGrow: 1, justifyContent: "center" }}>
        <TypeOrbit />
        <Heading variant="display">{APP_NAME}</Heading>
        <AppText secondary centered>
          {text.purpose}
        </AppText>
      </Column>
      <ProfileFields
        grade={grade}
        firstName={firstName}
        onChangeGrade={setGrade}
        onChangeName={setFirstName}
        submitCount={submitCount}
      />
      <Row gap={6} style={{ justifyContent: "center" }}>
        <Icon name="shield-check" size={16} color={textSecondary} />
        <AppText variant="caption" secondary style={{ flexShrink: 1 }}>
          {text.privacy}
        </AppText>
      </Row>
    </Screen>
  );
}
