export type PreviewOutput =
  | { type: "clip"; clipPath: string; rate: number }
  | { type: "speech"; text: string; language: string; rate: number }
  | { type: "copy" | "share"; text: string };

declare global {
  interface Window {
    previewOutputs?: PreviewOutput[];
  }
}

/** Records what a phone would have played or shared, for the console and for browser tests. */
export function logOutput(output: PreviewOutput) {
  (window.previewOutputs ??= []).push(output);
}
