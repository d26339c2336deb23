import { parseConfig } from "./config";

const settings = {
  DATABASE_URL: "postgres://localhost/tanren",
  SMTP_URL: "smtps://user:secret@smtp.example.com",
  MAIL_FROM: "Tanren <no-reply@example.com>",
  PUBLIC_URL: "https://api.example.com/",
};

test("applies defaults and removes the trailing slash of PUBLIC_URL", () => {
  expect(parseConfig({ ...settings, PORT: "" })).toMatchObject({
    PUBLIC_URL: "https://api.example.com",
    PORT: 3000,
    APP_LINK_BASE: "tanren://",
  });
});

test.each(Object.keys(settings))("names %s when it is missing", (name) => {
  expect(() => parseConfig({ ...settings, [name]: undefined })).toThrow(`${name}: is missing`);
});

test.each([
  ["DATABASE_URL", "mysql://localhost/tanren"],
  ["SMTP_URL", "smtp.example.com"],
  ["MAIL_FROM", "Tanren"],
  ["PUBLIC_URL", "api.example.com"],
  ["PORT", "http"],
  ["APP_LINK_BASE", "exp://localhost:8081/--"],
])("names %s when it is %s", (name, value) => {
  expect(() => parseConfig({ ...settings, [name]: value })).toThrow(`${name}: `);
});
