import type { AppStore } from "@/src/lib/store/create-store";
import type { Wordbook } from "@/src/lib/wordbooks/wordbook";
import type { AppProcess } from "./simulated-device";
import type { World } from "./world";

export type DeviceContext = { world: World; process: AppProcess; store: AppStore };

/** `wordbook` is one that the device shows. */
export type UserContext = DeviceContext & { wordbook: Wordbook };

export type UserAction<Context = UserContext> = {
  weight: number;
  run(context: Context): Promise<unknown>;
};
