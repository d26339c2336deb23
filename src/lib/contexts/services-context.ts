import { createContext } from "react";
import type { Services } from "@/src/lib/services/services";
import { useRequiredContext } from "./use-required-context";

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
