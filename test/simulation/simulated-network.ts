import { pull } from "es-toolkit";
import type { AppProcess } from "./simulated-device";
import type { World } from "./world";

export type SentRequest = {
  url: string;
  init: RequestInit;
  process: AppProcess;
  resolve(response: Response): void;
  reject(error: Error): void;
  /** The sender has its response or has timed out. */
  isSettled: boolean;
};

/** A request on its way to the server or, with `response`, a response on its way back. */
type Message = { request: SentRequest; response?: Response };

/** Holds every message until the simulation delivers, duplicates or drops it, in any order. */
export class SimulatedNetwork {
  readonly messages: Message[] = [];
  /** Requests that stay away until `releaseLateRequest`, long after their senders have moved on. */
  readonly lateRequests: SentRequest[] = [];

  constructor(private readonly world: World) {}

  sendRequest(process: AppProcess, url: string, init: RequestInit): Promise<Response> {
    return new Promise((resolve, reject) => {
      if (!process.isAlive) throw new TypeError("The process was killed");
      const request = { url, init, process, resolve, reject, isSettled: false };
      this.world.monitor.checkSender(request);
      this.messages.push({ request });
    });
  }

  deliverMessage(message: Message) {
    const { request, response } = message;
    pull(this.messages, [message]);
    if (!response) {
      this.messages.push({ request, response: this.world.monitor.handleRequest(request) });
    } else if (!request.process.isAlive) {
      this.failRequest(request);
    } else if (!request.isSettled) {
      request.isSettled = true;
      this.world.monitor.observeResponse(request, response);
      request.resolve(response);
    }
  }

  dropMessage(message: Message) {
    pull(this.messages, [message]);
    this.failRequest(message.request);
  }

  duplicateRequest({ request }: Message) {
    this.lateRequests.push(request);
  }

  /** The sender times out, and the message still arrives later. */
  delayMessage(message: Message) {
    this.dropMessage(message);
    if (!message.response) this.lateRequests.push(message.request);
  }

  releaseLateRequest(request: SentRequest) {
    this.lateRequests.splice(this.lateRequests.indexOf(request), 1);
    this.deliverMessage({ request });
  }

  private failRequest(request: SentRequest) {
    request.isSettled = true;
    request.reject(new TypeError("Network request failed"));
  }
}
