import type { MediaSessionService, RemoteCommand } from "@/src/lib/services/media-session";

/** Waits end at once. `session` records what the lock screen would show. */
export function createFakeMediaSession() {
  const session = { isOpen: false, isPlaying: false, title: "", waitDurations: [] as number[] };
  let commandListener: ((command: RemoteCommand) => void) | undefined;

  const service: MediaSessionService = {
    async openSession(onCommand) {
      commandListener = onCommand;
      session.isOpen = true;
      return {
        setPlaying: (isPlaying) => Object.assign(session, { isPlaying }),
        setMetadata: ({ title }) => Object.assign(session, { title }),
        async wait(durationMs) {
          session.waitDurations.push(durationMs);
          return "finished";
        },
        close: () => Object.assign(session, { isOpen: false, isPlaying: false }),
      };
    },
  };

  return {
    ...service,
    session,
    sendCommand: (command: RemoteCommand) => commandListener?.(command),
  };
}
