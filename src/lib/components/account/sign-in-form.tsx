import { useRouter } from "expo-router";
import { useRef, useState, type ComponentRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";
import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { Screen } from "@/src/lib/components/screen";
import { Section } from "@/src/lib/components/section";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { selectAccountEmail } from "@/src/lib/store/session-slice";
import { sendMagicLink, signIn, signUp } from "@/src/lib/sync/sign-in";
import { DisplayNameField, EmailField, PasswordField } from "./account-fields";
import { FormHeading } from "./form-heading";
import { LinkSent } from "./link-sent";
import { PasteLinkButton } from "./paste-link-button";
import { useRequestForm } from "./use-request-form";

type Mode = "signIn" | "signUp";
type LinkPurpose = "signIn" | "password";

export function SignInForm() {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const lastEmail = useAppSelector(selectAccountEmail);
  const displayNameRef = useRef<ComponentRef<typeof TextInput>>(null);
  const emailRef = useRef<ComponentRef<typeof TextInput>>(null);
  const passwordRef = useRef<ComponentRef<typeof TextInput>>(null);
  const fieldRefs = { displayName: displayNameRef, email: emailRef, password: passwordRef };
  // On a small screen the invalid field can be out of view until it has the focus.
  const form = useRequestForm({ displayName: "", email: lastEmail ?? "", password: "" }, (field) =>
    fieldRefs[field].current?.focus(),
  );
  const [mode, setMode] = useState<Mode>("signIn");
  const [sentLinkPurpose, setSentLinkPurpose] = useState<LinkPurpose>();
  const [isSendingLink, setIsSendingLink] = useState(false);
  const { email, password } = form.values;
  const isSignUp = mode === "signUp";
  const title = t(isSignUp ? "account.signIn.signUp" : "account.signIn.title");
  const openLink = (code: string) => router.navigate(`/verify?code=${code}`);

  function changeMode(newMode: Mode) {
    setMode(newMode);
    form.clearErrors();
  }

  function submitCredentials() {
    return form.submitRequest(
      () => dispatch(isSignUp ? signUp(form.values) : signIn({ email, password })),
      () => showToast(t(isSignUp ? "account.signIn.signedUp" : "account.signIn.signedIn")),
    );
  }

  async function requestLink(purpose: LinkPurpose) {
    setIsSendingLink(true);
    await form.submitRequest(
      () => dispatch(sendMagicLink(email)),
      () => setSentLinkPurpose(purpose),
    );
    setIsSendingLink(false);
  }

  if (sentLinkPurpose) {
    return (
      <Screen title={t("account.link.title")} helpKey="account.help.verify" contentKey="linkSent">
        <LinkSent
          email={email}
          isForPassword={sentLinkPurpose === "password"}
          onOpenLink={openLink}
          onChangeAddress={() => setSentLinkPurpose(undefined)}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      helpKey="account.help.signIn"
      footer={
        <>
          {!!form.formError && <Banner tone="error" message={form.formError} />}
          <Button
            label={title}
            isBusy={form.isSubmitting && !isSendingLink}
            onPress={submitCredentials}
          />
        </>
      }
    >
      <FormHeading
        icon="account-multiple-outline"
        title={t("account.signIn.heading")}
        message={t("account.signIn.introduction")}
      />
      <SegmentedControl<Mode>
        label={t("account.signIn.mode")}
        options={[
          { value: "signIn", label: t("account.signIn.title") },
          { value: "signUp", label: t("account.signIn.signUp") },
        ]}
        value={mode}
        onChange={changeMode}
      />
      {isSignUp && (
        <DisplayNameField
          ref={displayNameRef}
          enterKeyHint="next"
          onSubmitEditing={() => emailRef.current?.focus()}
          {...form.getFieldProps("displayName")}
        />
      )}
      <EmailField
        ref={emailRef}
        enterKeyHint="next"
        onSubmitEditing={() => passwordRef.current?.focus()}
        {...form.getFieldProps("email")}
      />
      <PasswordField
        ref={passwordRef}
        isNew={isSignUp}
        onSubmitEditing={submitCredentials}
        {...form.getFieldProps("password")}
      />
      {!isSignUp && (
        <>
          <Button
            isCompact
            variant="plain"
            label={t("account.signIn.forgotPassword")}
            onPress={() => requestLink("password")}
            style={styles.forgotPassword}
          />
          <Section title={t("account.signIn.withoutPassword")}>
            <Button
              variant="surface"
              icon="email-outline"
              label={t("account.signIn.sendLink")}
              onPress={() => requestLink("signIn")}
            />
            <PasteLinkButton onOpenLink={openLink} />
          </Section>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: "flex-end", marginVertical: -8, paddingHorizontal: 4 },
});
