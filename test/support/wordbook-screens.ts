import { fireEvent, screen } from "@testing-library/react-native";

export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole("button", { name });
  // A sheet or dialog renders after the screen below it.
  await fireEvent.press(buttons[buttons.length - 1]!);
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The headwords of the mounted entry rows, in order. */
export function getListedHeadwords(): string[] {
  return screen
    .queryAllByRole("button", { name: /^Play / })
    .map((button) => button.props.accessibilityLabel.replace("Play ", ""));
}

/** Presses the row with `title`. The testing library puts a row's icon glyph in its name. */
export async function pressRow(title: string) {
  await fireEvent.press(await screen.findByText(title));
}
