import type { Href } from "expo-router";
import type { TestScope } from "@/protocol/progress";

/** Links to a screen that works on the words of one group, synonym set, wordbook or review. */
export function createSourceLink(
  pathname: "/study" | "/test/setup" | "/player",
  scope: TestScope,
  id: string,
  /** The first card of "/study". */
  index?: number,
): Href {
  return { pathname, params: { scope, id, ...(index !== undefined && { index }) } };
}
