import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { SheetStackProvider, useSheetStackEntry } from "@/src/lib/contexts/sheet-stack-context";

function StackEntry({ name }: { name: string }) {
  const { isCovered } = useSheetStackEntry();
  return <Text testID={name}>{isCovered ? "covered" : "frontmost"}</Text>;
}

function createStack(sheetNames: string[]) {
  return (
    <SheetStackProvider>
      <Text>Screen</Text>
      {sheetNames.map((name) => (
        <StackEntry key={name} name={name} />
      ))}
    </SheetStackProvider>
  );
}

test("hides the screen from screen readers while a sheet is presented", async () => {
  await render(createStack(["menu"]));

  expect(screen.queryByText("Screen")).toBeNull();
});

test("exposes the screen after the last sheet is dismissed", async () => {
  await render(createStack(["menu"]));

  await screen.rerender(createStack([]));

  expect(screen.getByText("Screen")).toBeOnTheScreen();
});

test("marks only the earlier of two sheets as covered", async () => {
  await render(createStack(["menu", "picker"]));

  expect(screen.getByTestId("menu", { hidden: true })).toHaveTextContent("covered");
  expect(screen.getByTestId("picker", { hidden: true })).toHaveTextContent("frontmost");
});
