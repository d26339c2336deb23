import { difference } from "es-toolkit";
import type { RouteName } from "@/protocol/routes";
import type { SetGrantsRequest, SyncRequest } from "@/protocol/wordbooks";
import { getVisibleEntries } from "@/src/lib/wordbooks/outbox";
import { matchRoute, parseBody, parseHeaders } from "@/test/fake-server/parse-request";
import type { Tables } from "@/test/fake-server/tables";
import type { SentRequest } from "./simulated-network";
import { getHistoryMeanings } from "./text-ledger";
import type { World } from "./world";

/** The role table, written independently of `isActionAllowed`. */
function getAllowedRoles(route: RouteName, body: unknown, userId: string | undefined): string[] {
  if (route === "deleteWordbook") return ["owner"];
  if (route === "setGrants") {
    return (body as SetGrantsRequest).grants[0]?.userId === userId ? ["edit", "read"] : ["owner"];
  }
  const mutations = route === "syncWordbook" ? (body as SyncRequest).mutations : [];
  if (mutations.some(({ type }) => type === "rename")) return ["owner"];
  return mutations.length > 0 ? ["owner", "edit"] : ["owner", "edit", "read"];
}

/** Checks authorization and idempotency on each request, and notes what a restore drops. */
export class RequestMonitor {
  /** The requests that have succeeded in the database's current history. */
  private handledRequests = new Set<SentRequest>();
  /** The responses created since the last restore. An older one says nothing about it. */
  private currentResponses = new WeakSet<Response>();
  private backup?: { tables: Tables; handledRequests: Set<SentRequest> };

  constructor(private readonly world: World) {}

  /** Every mutation must come from an outbox of the user whose token the request carries. */
  checkSender(request: SentRequest) {
    const { route, cloudId, userId, body } = this.parseRequest(request);
    if (route !== "syncWordbook" || userId === undefined) return;
    const { byId } = request.process.store.getState().wordbooks;
    const source = Object.values(byId).find(
      ({ accountId, cloud }) => accountId === userId && cloud?.cloudId === cloudId,
    );
    const outbox =
      request.process.store.getState().wordbooks.contentsById[source?.id ?? ""]?.outbox;
    const [mutation] = (body as SyncRequest).mutations;
    if (mutation && outbox?.[0]?.mutation.mutationId !== mutation.mutationId) {
      this.world.reportViolation("authorization", "an outbox was sent with another user's token");
    }
  }

  handleRequest(request: SentRequest): Response {
    const { server, ledger } = this.world;
    const { route, cloudId, userId, body } = this.parseRequest(request);
    const wordbook = server.getTables().wordbooks.get(cloudId ?? "");
    const role = wordbook?.ownerId === userId ? "owner" : wordbook?.grants.get(userId ?? "");
    const getVersions = () => `${wordbook?.commitIds.length}/${wordbook?.grantsVersion}`;
    const previousVersions = getVersions();

    const response = server.handleRequest(request.url, request.init);
    this.currentResponses.add(response);
    this.world.countEvent(`${route} ${response.status}`);
    if (!wordbook) {
      if (response.ok) this.handledRequests.add(request);
      return response;
    }

    const isChanged = getVersions() !== previousVersions;
    if ((response.ok || isChanged) && !getAllowedRoles(route, body, userId).includes(role ?? "")) {
      this.world.reportViolation("authorization", `${route} succeeded with role ${role}`);
    }
    if (isChanged && this.handledRequests.has(request)) {
      this.world.reportViolation("idempotency", `a repeated ${route} changed the wordbook`);
    }
    if (response.ok) this.handledRequests.add(request);
    if (response.ok && route === "deleteWordbook") {
      ledger.updateRecords(getHistoryMeanings(wordbook), { isReleased: true });
    }
    return response;
  }

  /** When an owner's device learns of a restore, the text that it holds must survive. */
  observeResponse(request: SentRequest, response: Response) {
    const { route, cloudId } = this.parseRequest(request);
    if (route !== "syncWordbook" && route !== "getChanges") return;
    if (!this.currentResponses.has(response)) return;
    const { wordbooks, storage, session } = request.process.store.getState();
    const wordbook = Object.values(wordbooks.byId).find(
      ({ cloud, accountId }) => cloud?.cloudId === cloudId && accountId === session.profile?.userId,
    );
    const content = wordbooks.contentsById[wordbook?.id ?? ""];
    if (wordbook?.cloud?.role !== "owner" || !content || storage.failedKeys.length > 0) return;

    void response.json().then(({ isReset }) => {
      if (isReset) this.world.countEvent("reset");
      if (!isReset && response.status !== 403) return;
      const meanings = getVisibleEntries({ wordbook, content }).map(({ meaning }) => meaning);
      this.world.ledger.updateRecords(meanings, { isHeldByOwner: true });
    });
  }

  backUpDatabase() {
    const tables = this.world.server.createSnapshot();
    this.backup = { tables, handledRequests: new Set(this.handledRequests) };
  }

  restoreDatabase() {
    const { server, ledger } = this.world;
    if (!this.backup) return;
    for (const [cloudId, wordbook] of server.getTables().wordbooks) {
      const restored = this.backup.tables.wordbooks.get(cloudId);
      const dropped = difference(
        getHistoryMeanings(wordbook),
        restored ? getHistoryMeanings(restored) : [],
      );
      ledger.updateRecords(dropped, { isDropped: true, isHeldByOwner: false });
    }
    server.restoreSnapshot(this.backup.tables);
    this.currentResponses = new WeakSet();
    this.handledRequests = new Set(this.backup.handledRequests);
  }

  private parseRequest({ url, init }: SentRequest) {
    const match = matchRoute(init.method ?? "GET", url)!;
    const headers = parseHeaders(init.headers);
    const token = headers.authorization?.replace("Bearer ", "") ?? "";
    return {
      route: match.name,
      cloudId: match.params.id,
      userId: this.world.server.getTables().tokens.get(token)?.userId,
      body: parseBody(init.body, headers),
    };
  }
}
