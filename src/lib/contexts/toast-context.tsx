import { createContext, useCallback, useState, type PropsWithChildren } from "react";
import { Toast, type ToastContent } from "@/src/lib/components/toast";
import { useRequiredContext } from "./use-required-context";

type ShowToast = (message: string, action?: ToastContent["action"]) => void;

const ToastContext = createContext<ShowToast | undefined>(undefined);

export function ToastProvider({ children }: PropsWithChildren) {
  const [content, setContent] = useState<ToastContent>();
  const showToast = useCallback<ShowToast>(
    (message, action) => setContent({ message, action }),
    [],
  );
  const hideToast = useCallback(() => setContent(undefined), []);

  return (
    <ToastContext value={showToast}>
      {children}
      {content && <Toast content={content} onHide={hideToast} />}
    </ToastContext>
  );
}

/** Returns the function that shows a short message, replacing the current one. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, "ToastContext");
}
