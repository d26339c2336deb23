import { mapValues, memoize } from "es-toolkit";
import { StyleSheet } from "react-native";
import type { Palette } from "./palette";

/** One style object for each color, so that a render neither allocates nor compares a new one. */
export const getColorStyles = memoize((palette: Palette) => ({
  text: StyleSheet.create(mapValues(palette, (color) => ({ color }))),
  background: StyleSheet.create(mapValues(palette, (backgroundColor) => ({ backgroundColor }))),
  border: StyleSheet.create(mapValues(palette, (borderColor) => ({ borderColor }))),
}));
