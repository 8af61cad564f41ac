import { router } from "expo-router";
import { StyleSheet } from "react-native";
import type { Occupation } from "../../domain/content-schemas";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/Flex";
import { FavouriteButton } from "../shared/OccupationButtons";
import { useOpenPlan } from "../shared/use-open-plan";

const text = { title: "أيها أقرب إليّ؟", plan: "أضع خطة", choose: "أختارها" };

export function DecisionCard({ occupations }: { occupations: Occupation[] }) {
  const openPlan = useOpenPlan();
  return (
    <Card title={text.title}>
      {occupations.map((occupation) => (
        <Column key={occupation.id} gap={0}>
          <Row gap={0}>
            <AppText variant="label" fill>
              {occupation.name}
            </AppText>
            <FavouriteButton occupation={occupation} borderless />
          </Row>
          <Row gap={8} align="stretch">
            <Button
              variant="tonal"
              title={text.choose}
              aria-label={`${text.choose}: ${occupation.name}`}
              onPress={() => router.push(`/path?occupationId=${occupation.id}`)}
              style={styles.action}
            />
            <Button
              variant="secondary"
              title={text.plan}
              aria-label={`${text.plan}: ${occupation.name}`}
              onPress={() => openPlan(occupation.id)}
              style={styles.action}
            />
          </Row>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
