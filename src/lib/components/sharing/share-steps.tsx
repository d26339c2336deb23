import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { Badge } from "@/src/lib/components/badge";
import { IconTile } from "@/src/lib/components/icon-tile";
import { ListCard } from "@/src/lib/components/list-cell";
import { ListRow } from "@/src/lib/components/list-row";
import { Screen } from "@/src/lib/components/screen";
import { Section } from "@/src/lib/components/section";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectIsSignedIn } from "@/src/lib/store/session-slice";
import type { Wordbook } from "@/src/lib/wordbooks/wordbook";
import { AccessSummary } from "./access-summary";
import { OfflineBanner } from "./offline-banner";
import { SignInButton } from "./sign-in-button";
import { useUpload } from "./use-upload";

const STEPS = [
  { name: "signIn", icon: "account-outline" },
  { name: "upload", icon: "cloud-upload-outline" },
  { name: "choose", icon: "account-multiple-plus-outline" },
] as const;

type Props = { wordbook: Wordbook };

/** Takes a local wordbook through sign-in and upload. The route then shows its access settings. */
export function ShareSteps({ wordbook }: Props) {
  const { t } = useTranslation();
  const uploadAndReport = useUpload();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const currentIndex = isSignedIn ? 1 : 0;

  return (
    <Screen
      title={t("sharing.access.shareTitle")}
      helpKey="sharing.help.access"
      footer={
        isSignedIn ? (
          <Button
            icon="cloud-upload-outline"
            label={t("sharing.access.upload")}
            onPress={() => uploadAndReport(wordbook)}
          />
        ) : (
          <SignInButton />
        )
      }
    >
      <OfflineBanner />
      <AccessSummary wordbook={wordbook} />
      <Section title={t("sharing.access.stepsTitle")}>
        <ListCard>
          {STEPS.map(({ name, icon }, index) => (
            <ListRow
              key={name}
              title={`${index + 1}. ${t(`sharing.access.step.${name}.title`)}`}
              subtitle={t(`sharing.access.step.${name}.description`)}
              leading={
                index < currentIndex ? (
                  <IconTile icon="check" tone="success" />
                ) : (
                  <IconTile icon={icon} tone={index === currentIndex ? "primary" : "neutral"} />
                )
              }
              detail={
                index < currentIndex && (
                  <Badge tone="success" label={t("sharing.access.stepDone")} />
                )
              }
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
