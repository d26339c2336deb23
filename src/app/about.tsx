import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { CardRingIllustration } from "@/src/lib/components/card-ring-illustration";
import { ListCard } from "@/src/lib/components/list-cell";
import { ListRow } from "@/src/lib/components/list-row";
import { Screen } from "@/src/lib/components/screen";
import { Section } from "@/src/lib/components/section";
import { Sheet } from "@/src/lib/components/sheet";
import { CREDIT_SECTIONS, getCredits, type Credit } from "@/src/lib/content/credits";
import { useServices } from "@/src/lib/contexts/services-context";

export default function AboutRoute() {
  const { t } = useTranslation();
  const { system } = useServices();
  const [selectedCredit, setSelectedCredit] = useState<Credit>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const credits = getCredits();

  function showCredit(credit: Credit) {
    setSelectedCredit(credit);
    setIsSheetOpen(true);
  }

  return (
    <Screen title={t("settings.about.title")} helpKey="settings.help.about">
      <Card background="brand" style={styles.hero}>
        <CardRingIllustration width={120} />
        <AppText variant="title" color="onBrand" isCentered>
          {t("settings.about.fullName")}
        </AppText>
        <AppText variant="detail" color="onBrand">
          {t("settings.about.version", { version: system.appVersion })}
        </AppText>
      </Card>
      <Section title={t("settings.about.content")} footnote={t("settings.about.trademark")}>
        <Card>
          <AppText variant="detail">{t("settings.about.contentNote")}</AppText>
        </Card>
      </Section>
      <Section title={t("settings.about.privacy")}>
        <Card>
          <AppText variant="detail">{t("settings.about.privacyNote")}</AppText>
        </Card>
      </Section>
      {CREDIT_SECTIONS.map((section) => (
        <Section key={section} title={t(`settings.about.sections.${section}`)}>
          <ListCard>
            {credits[section].map((credit) => (
              <ListRow
                key={credit.name}
                title={credit.name}
                subtitle={credit.license}
                hasChevron
                onPress={() => showCredit(credit)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      {selectedCredit && (
        <Sheet
          isOpen={isSheetOpen}
          title={selectedCredit.name}
          subtitle={selectedCredit.license}
          onClose={() => setIsSheetOpen(false)}
        >
          <AppText variant="caption" selectable>
            {selectedCredit.notice}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: 0, paddingVertical: 20 },
});
