import { useLocalSearchParams } from "expo-router";
import { LinkVerification } from "@/src/lib/components/account/link-verification";

export default function VerifyRoute() {
  const { code = "" } = useLocalSearchParams<{ code?: string }>();

  return <LinkVerification key={String(code)} code={String(code)} />;
}
