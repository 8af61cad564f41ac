import { router } from "expo-router";
import { Header } from "../../layout/Header";
import { Screen } from "../../layout/Screen";
import { AppText, Heading } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { Column } from "../../ui/Flex";
import { IconLine } from "../../ui/IconLine";
import { Logo } from "../../ui/Logo";
import { useColors } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { APP_NAME } from "../shared/labels";

const text = {
  title: "عن بوصلتي",
  purpose:
    "دليل توجيه مهني لطلبة الصفوف من الثامن إلى العاشر. أتعرّف فيه إلى نفسي وإلى المهن، ثم أختار مساري وأخطط له.",
  privacyTitle: "إجاباتي تبقى على هذا الهاتف",
  privacy: [
    { icon: "wifi-off", line: "يعمل التطبيق دون إنترنت ودون حساب، ولا يجمع أي بيانات عني." },
    { icon: "share-2", line: "لا يخرج شيء من الهاتف إلا حين أشارك ملفي أو أطبعه." },
    { icon: "shield-check", line: "الإعلانات، إن ظهرت، غير مخصصة ولا تصلها إجاباتي." },
    {
      icon: "smartphone",
      line: "من يفتح التطبيق على هذا الهاتف يرى إجاباتي. وحذف التطبيق يحذفها، فأحفظ تقريري قبل ذلك.",
    },
  ],
  limitsTitle: "أداة للاستكشاف، والقرار لي",
  limits:
    "مقياس الميول مبني على أنماط هولاند الستة، وليس اختبارًا مثبتًا علميًا. كُتب المحتوى بنموذج ذكاء اصطناعي ولم يراجعه مختصون في الإرشاد بعد، وقصصه متخيَّلة، ومدد التدريب فيه تقريبية.",
  license: "رخصة المشاع الإبداعي",
  sourcesTitle: "المصادر",
  sources:
    "درجات ميول المهن من قاعدة بيانات المهن الأمريكية، وقورنت أسماؤها بالتصنيف الأوروبي للمهن.",
} as const;

/** The licences require this wording, in English. */
const ATTRIBUTIONS = [
  "This app includes information from the O*NET 31.0 Database by the U.S. Department of Labor, Employment and Training Administration (USDOL/ETA). Used under the CC BY 4.0 license. O*NET® is a trademark of USDOL/ETA. Bawsalati has modified all or some of this information. USDOL/ETA has not approved, endorsed, or tested these modifications.",
  "This service uses the ESCO classification of the European Commission.",
  "Readex Pro: SIL Open Font License 1.1. Lucide icons: ISC License.",
];
const LICENSE_URL = "https://creativecommons.org/licenses/by/4.0/";

export function AboutScreen() {
  const { primary } = useColors();
  return (
    <Screen header={<Header title={text.title} />}>
      <Column gap={4} align="center" style={{ paddingVertical: 8 }}>
        <Logo size={88} />
        <Heading variant="title">{APP_NAME}</Heading>
        <AppText secondary centered>
          {text.purpose}
        </AppText>
      </Column>
      <Card title={text.privacyTitle}>
        {text.privacy.map(({ icon, line }) => (
          <IconLine key={icon} icon={icon}>
            {line}
          </IconLine>
        ))}
      </Card>
      <Card title={text.limitsTitle}>
        <AppText>{text.limits}</AppText>
      </Card>
      <Card title={text.sourcesTitle}>
        <AppText>{text.sources}</AppText>
        <Column style={{ direction: "ltr" }}>
          {ATTRIBUTIONS.map((attribution) => (
            <AppText
              key={attribution}
              variant="caption"
              secondary
              accessibilityLanguage="en"
              style={{ writingDirection: "ltr" }}
            >
              {attribution}
            </AppText>
          ))}
          <Touchable
            role="link"
            aria-label={text.license}
            style={{ justifyContent: "center" }}
            onPress={() => router.navigate(LICENSE_URL)}
          >
            <AppText
              variant="caption"
              color={primary}
              style={{ writingDirection: "ltr", textDecorationLine: "underline" }}
            >
              {LICENSE_URL}
            </AppText>
          </Touchable>
        </Column>
      </Card>
    </Screen>
  );
}
