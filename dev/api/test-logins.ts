const password = "tanren-dev";

export const LOGINS = [
  { role: "owner", displayName: "Yui", email: "owner@example.com", password },
  { role: "editor", displayName: "Ken", email: "editor@example.com", password },
  { role: "reader", displayName: "Mio", email: "reader@example.com", password },
] as const;
