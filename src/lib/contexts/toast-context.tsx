import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from "react";
import { AccessibilityInfo } from "react-native";
import { useRequiredContext } from "./use-required-context";

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 7000;

export type ToastContent = {
  message: string;
  action?: { label: string; onPress: () => void };
};

export type Overlay = "sheet" | "dialog";

/** `layer` is the frontmost one, which must draw the toast. */
export type ActiveToast = ToastContent & { layer: Overlay | "screen"; onHide: () => void };

type ShowToast = (message: string, action?: ToastContent["action"]) => void;
type ChangeOverlayCount = (overlay: Overlay, change: number) => void;

const ToastContext = createContext<ShowToast | undefined>(undefined);
const OverlayCountContext = createContext<ChangeOverlayCount | undefined>(undefined);
const ActiveToastContext = createContext<ActiveToast | undefined>(undefined);

/** Holds the current toast. The components in toast.tsx draw it. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [content, setContent] = useState<ToastContent>();
  const [overlayCounts, setOverlayCounts] = useState({ sheet: 0, dialog: 0 });
  const showToast = useCallback<ShowToast>(
    (message, action) => setContent({ message, action }),
    [],
  );
  const changeOverlayCount = useCallback<ChangeOverlayCount>(
    (overlay, change) =>
      setOverlayCounts((counts) => ({ ...counts, [overlay]: counts[overlay] + change })),
    [],
  );
  const hideToast = useCallback(() => setContent(undefined), []);
  const layer = overlayCounts.dialog > 0 ? "dialog" : overlayCounts.sheet > 0 ? "sheet" : "screen";

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(hideToast, content.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [content, hideToast]);

  return (
    <ToastContext value={showToast}>
      <OverlayCountContext value={changeOverlayCount}>
        <ActiveToastContext value={content && { ...content, layer, onHide: hideToast }}>
          {children}
        </ActiveToastContext>
      </OverlayCountContext>
    </ToastContext>
  );
}

/** Returns the function that shows a short message, replacing the current one. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, "ToastContext");
}

/** Returns the current toast when `layer` must draw it. */
export function useActiveToast(layer: ActiveToast["layer"]): ActiveToast | undefined {
  const toast = use(ActiveToastContext);
  return toast?.layer === layer ? toast : undefined;
}

/** Moves toasts to the layer of `overlay` while the component is mounted and `isOpen` is true. */
export function useToastLayer(overlay: Overlay, isOpen = true): void {
  const changeOverlayCount = useRequiredContext(OverlayCountContext, "OverlayCountContext");

  useEffect(() => {
    if (!isOpen) return;
    changeOverlayCount(overlay, 1);
    return () => changeOverlayCount(overlay, -1);
  }, [changeOverlayCount, isOpen, overlay]);
}
