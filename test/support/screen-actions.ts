import { fireEvent, screen, userEvent } from "@testing-library/react-native";

/** Presses the only control with `name`, as a touch does: a disabled or blocked one ignores it. */
export async function pressControl(name: string | RegExp, role = "button") {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Presses the last button with `name`, since a sheet or dialog renders after the screen below it. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole("button", { name });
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
