import libraries from "@/assets/credits/libraries.json";
import { readLibraryCredits } from "./library-credits";

test("the bundled credits match the installed libraries (`npm run credits` updates them)", () => {
  expect(libraries).toEqual(readLibraryCredits());
});
