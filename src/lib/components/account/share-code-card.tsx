import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { ButtonRow } from "@/src/lib/components/button-row";
import { Card } from "@/src/lib/components/card";
import { useServices } from "@/src/lib/contexts/services-context";
import { useToast } from "@/src/lib/contexts/toast-context";
import { LARGE_RADIUS } from "@/src/lib/theme/metrics";

type Props = { shareCode: string };

export function ShareCodeCard({ shareCode }: Props) {
  const { t } = useTranslation();
  const { share, network } = useServices();
  const showToast = useToast();

  async function copyCode() {
    await share.copyText(shareCode);
    showToast(t("account.shareCode.copied"));
  }

  function sendInvitation() {
    const link = `${network.apiUrl}/invite/${shareCode}`;
    void share.shareText(t("account.shareCode.invitation", { code: shareCode, link }));
  }

  return (
    <Card background="brand" style={styles.card}>
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={1.5}
        color="onBrand"
        isCentered
      >
        {t("account.shareCode.title")}
      </AppText>
      <AppText
        aria-label={[...shareCode].join(" ")}
        variant="display"
        maxFontSizeMultiplier={1.1}
        color="onBrand"
        isCentered
        style={styles.code}
      >
        {`${shareCode.slice(0, 4)} ${shareCode.slice(4)}`}
      </AppText>
      <AppText
        variant="detail"
        maxFontSizeMultiplier={1.5}
        color="onBrand"
        isCentered
        style={styles.description}
      >
        {t("account.shareCode.description")}
      </AppText>
      <ButtonRow>
        <Button
          variant="brandTonal"
          icon="content-copy"
          label={t("account.shareCode.copy")}
          onPress={copyCode}
        />
        <Button
          variant="brandPrimary"
          icon="share-variant-outline"
          label={t("account.shareCode.send")}
          onPress={sendInvitation}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, borderRadius: LARGE_RADIUS },
  code: { letterSpacing: 2 },
  description: { paddingBottom: 12 },
});
