import { parseInviteToken } from "../../../src/features/family/logic/inviteLink";

it.each([
  ["lullwing://invite/a_B-9", "a_B-9"],
  ["lullwing://invite/a_B-9/?source=mail", "a_B-9"],
  ["lullwing://invite/", null],
  ["lullwing://invite/a/b", null],
  ["https://example.com/invite/a", null],
])("reads the link %s as the token %s", (url, token) => {
  expect(parseInviteToken(url)).toBe(token);
});
