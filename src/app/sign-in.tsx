import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { SignInForm } from "@/src/lib/components/account/sign-in-form";
import { useGoBack } from "@/src/lib/hooks/use-go-back";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectIsSignedIn } from "@/src/lib/store/session-slice";

export default function SignInRoute() {
  const goBack = useGoBack();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  // A link signs in on a screen above this one, which then closes as soon as it regains focus.
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) goBack();
    }, [isSignedIn, goBack]),
  );

  return <SignInForm />;
}
