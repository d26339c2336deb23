import type { Locale } from "@/protocol/accounts";
import { MAGIC_CODE_LIFETIME_MS } from "@/protocol/limits";

const MINUTE_COUNT = MAGIC_CODE_LIFETIME_MS / 60_000;

const english = {
  signInMail: {
    title: "Sign in to Tanren",
    message: "Open this link on the phone that has Tanren.",
    action: "Sign in",
  },
  confirmationMail: {
    title: "Confirm your e-mail address for Tanren",
    message: "Welcome to Tanren. Open this link on your phone to confirm your address.",
    action: "Confirm address",
  },
  mailFootnote: `The link works once and expires in ${MINUTE_COUNT} minutes. If you did not ask for it, you can ignore this mail.`,
  signInPage: {
    title: "Sign in to Tanren",
    message: "Continue in the app to finish signing in.",
    action: "Open Tanren",
    footnote:
      "If the app does not open, copy the address of this page and paste it on Tanren's Sign in screen.",
  },
  invitePage: {
    title: "Share wordbooks on Tanren",
    message: "A friend sent you their share code.",
    action: "Add friend in Tanren",
    footnote: "If the app does not open, enter the code under Share Wordbook in Tanren.",
  },
  invalidLinkPage: {
    title: "This link is incomplete",
    message: "Copy the whole link from the message, or ask for a new one.",
  },
};

const japanese: typeof english = {
  signInMail: {
    title: "Tanren にログイン",
    message: "Tanren をインストールしたスマートフォンで、次のリンクを開いてください。",
    action: "ログイン",
  },
  confirmationMail: {
    title: "Tanren のメールアドレス確認",
    message:
      "Tanren へようこそ。スマートフォンで次のリンクを開いて、メールアドレスを確認してください。",
    action: "メールアドレスを確認",
  },
  mailFootnote: `リンクは1回のみ使用でき、有効期限は${MINUTE_COUNT}分です。お心当たりがない場合は、このメールを破棄してください。`,
  signInPage: {
    title: "Tanren にログイン",
    message: "アプリを開いてログインを完了してください。",
    action: "Tanren を開く",
    footnote:
      "アプリが開かない場合は、このページのURLをコピーして、Tanren のログイン画面に貼り付けてください。",
  },
  invitePage: {
    title: "Tanren で単語帳を共有",
    message: "友だちから共有コードが届きました。",
    action: "Tanren で友だちに追加",
    footnote: "アプリが開かない場合は、Tanren の「単語帳を共有」でこのコードを入力してください。",
  },
  invalidLinkPage: {
    title: "リンクが正しくありません",
    message: "メッセージのリンク全体をコピーするか、新しいリンクを受け取ってください。",
  },
};

export const TEXTS: Record<Locale, typeof english> = { en: english, ja: japanese };
