import { useCallback } from "react";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { selectSettings, updateSettings, type Settings } from "@/src/lib/store/settings-slice";

/** Like `useState`, for one stored setting. */
export function useSetting<Key extends keyof Settings>(key: Key) {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectSettings(state)[key]);
  const setValue = useCallback(
    (newValue: Settings[Key]) => dispatch(updateSettings({ [key]: newValue })),
    [dispatch, key],
  );
  return [value, setValue] as const;
}
