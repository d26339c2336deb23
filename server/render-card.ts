import { escape } from "es-toolkit";

import type { Locale } from "@/protocol/accounts";

type Card = {
  locale: Locale;
  title: string;
  message: string;
  code?: string;
  action?: string;
  link?: string;
  footnote?: string;
};

/** The HTML of a mail or a page. The light styles are inline, because mail clients need that. */
export function renderCard({ locale, title, message, code, action, link, footnote }: Card): string {
  const parts = [
    `<p class="brand" style="margin:0;color:#6D32F0;font-weight:700">Tanren</p>`,
    `<h1 style="margin:12px 0 8px;font-size:24px;line-height:1.3">${escape(title)}</h1>`,
    `<p style="margin:0">${escape(message)}</p>`,
    code &&
      `<p style="margin:20px 0 0;font:700 28px ui-monospace,Menlo,monospace;letter-spacing:4px;text-align:center;user-select:all">${escape(code)}</p>`,
    action &&
      link &&
      `<a href="${escape(link)}" style="display:block;margin-top:24px;padding:14px;border-radius:12px;background:#6D32F0;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">${escape(action)}</a>`,
    footnote &&
      `<p class="footnote" style="margin:20px 0 0;color:#63616F;font-size:14px">${escape(footnote)}</p>`,
  ];
  return `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="robots" content="noindex">
<title>${escape(title)}</title>
<style>
@media (prefers-color-scheme: dark) {
  body { background: #0C0B10 !important; color: #ECEBF2 !important }
  .card { background: #1B1A22 !important }
  .brand { color: #B195FF !important }
  .footnote { color: #A3A1B0 !important }
}
</style>
</head>
<body style="margin:0;padding:48px 16px;background:#EEEEF3;color:#17161F;font:16px/1.6 system-ui,sans-serif">
<div class="card" role="main" style="max-width:380px;margin:auto;padding:24px;border-radius:16px;background:#FFFFFF">
${parts.filter(Boolean).join("\n")}
</div>
</body>
</html>`;
}
