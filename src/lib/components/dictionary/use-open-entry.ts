import { useRouter } from "expo-router";
import { Keyboard } from "react-native";
import { addRecentHeadword } from "@/src/lib/store/dictionary-slice";
import { useAppDispatch } from "@/src/lib/store/hooks";

/** Returns the function that opens a headword's entry and records it as a recent search. */
export function useOpenEntry(): (headword: string) => void {
  const router = useRouter();
  const dispatch = useAppDispatch();

  return (headword) => {
    Keyboard.dismiss();
    dispatch(addRecentHeadword(headword));
    router.navigate({ pathname: "/dictionary/[headword]", params: { headword } });
  };
}
