import { use, type Context } from "react";

export function useRequiredContext<Value>(
  context: Context<Value | undefined>,
  name: string,
): Value {
  const value = use(context);
  if (value === undefined) {
    throw new Error(`${name} has no provider above this component`);
  }
  return value;
}
