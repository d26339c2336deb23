import { NotFoundScreen } from "@/src/lib/components/not-found-screen";

export default function NotFoundRoute() {
  return <NotFoundScreen />;
}
