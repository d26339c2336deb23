import { setImmediate } from "node:timers/promises";
import type { Profile } from "@/protocol/accounts";
import { createFakeServer } from "@/test/fake-server/create-fake-server";
import { createRandom, type Random } from "./random";
import { RequestMonitor } from "./request-monitor";
import { SimulatedDevice } from "./simulated-device";
import { SimulatedNetwork } from "./simulated-network";
import { TextLedger } from "./text-ledger";

export const PASSWORD = "correct horse";

export type Guarantee =
  "authorization" | "convergence" | "no silent loss" | "idempotency" | "offline first";

/** The state of one simulation run. */
export class World {
  time = Date.parse("2027-01-15T12:00:00Z");
  readonly random: Random;
  readonly server = createFakeServer({ getTime: () => this.time });
  readonly network = new SimulatedNetwork(this);
  readonly monitor = new RequestMonitor(this);
  readonly ledger = new TextLedger();
  readonly users: Profile[] = [];
  readonly devices: SimulatedDevice[];
  readonly violations: string[] = [];
  /** How often each fault and each noteworthy result occurred. */
  readonly eventCounts: Record<string, number> = {};

  constructor(seed: number, deviceCount: number) {
    this.random = createRandom(seed);
    this.devices = Array.from(
      { length: deviceCount },
      (_, index) => new SimulatedDevice(`device ${index}`, this),
    );
  }

  reportViolation(guarantee: Guarantee, details: string) {
    this.violations.push(`${guarantee}: ${details}`);
  }

  countEvent(name: string) {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  }

  /** Lets every device run until it waits for the network. */
  async waitForIdle() {
    await setImmediate();
    for (const { name, process } of this.devices) {
      if (process.isAlive && process.awaitedOperation === "local") {
        this.reportViolation("offline first", `an edit on ${name} waits for the network`);
        process.awaitedOperation = undefined;
      }
    }
  }

  /** Delivers messages in order, without faults, until none is left. */
  async drainNetwork() {
    await this.waitForIdle();
    while (this.network.messages.length > 0) {
      this.time += 1;
      for (const message of [...this.network.messages]) this.network.deliverMessage(message);
      if (this.network.messages.every(({ response }) => !response)) await this.waitForIdle();
    }
  }

  /** Resolves `operation` on a network without faults. */
  async completeOperation<Result>(operation: Promise<Result>): Promise<Result> {
    await this.drainNetwork();
    return operation;
  }
}
