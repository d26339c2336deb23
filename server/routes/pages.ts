import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

import { localeSchema, magicCodeSchema, type Locale } from "@/protocol/accounts";
import { shareCodeSchema } from "@/protocol/share-code";

import type { Config } from "../config";
import { renderCard } from "../render-card";
import { TEXTS } from "../texts";

type PageRequest = FastifyRequest<{
  Querystring: Record<string, unknown>;
  Params: Record<string, unknown>;
}>;

const HTML_TYPE = "text/html; charset=utf-8";

/**
 * The https pages that open the app. They do not query the database, so loading one neither uses
 * up a magic code nor reveals whether a code exists.
 */
export function registerPageRoutes(server: FastifyInstance, { APP_LINK_BASE }: Config) {
  server.get("/auth/link", { schema: { hide: true } }, async (request: PageRequest, reply) => {
    const locale = getLocale(request);
    const { data: code } = magicCodeSchema.safeParse(request.query.code);
    if (!code) return sendInvalidLinkPage(reply, locale);
    const link = `${APP_LINK_BASE}verify?code=${encodeURIComponent(code)}`;
    return reply.type(HTML_TYPE).send(renderCard({ ...TEXTS[locale].signInPage, locale, link }));
  });

  server.get("/invite/:code", { schema: { hide: true } }, async (request: PageRequest, reply) => {
    const locale = getLocale(request);
    const { data: code } = shareCodeSchema.safeParse(request.params.code);
    if (!code) return sendInvalidLinkPage(reply, locale);
    const link = `${APP_LINK_BASE}friends?code=${code}`;
    return reply
      .type(HTML_TYPE)
      .send(renderCard({ ...TEXTS[locale].invitePage, locale, link, code }));
  });
}

function getLocale({ query, headers }: PageRequest): Locale {
  return localeSchema.catch("en").parse(query.lang ?? headers["accept-language"]?.slice(0, 2));
}

function sendInvalidLinkPage(reply: FastifyReply, locale: Locale) {
  return reply
    .status(400)
    .type(HTML_TYPE)
    .send(renderCard({ ...TEXTS[locale].invalidLinkPage, locale }));
}
