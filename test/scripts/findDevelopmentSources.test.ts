import { findDevelopmentSources } from "../../scripts/findDevelopmentSources";

describe("findDevelopmentSources", () => {
  it("reports absolute and relative sources under dev/ and test/", () => {
    const sources = ["/app/src/App.tsx", "/app/dev/index.js", "test/fakes/FakeClock.ts"];

    expect(findDevelopmentSources(sources, "/app")).toEqual([
      "dev/index.js",
      "test/fakes/FakeClock.ts",
    ]);
  });

  it("ignores directories with those names elsewhere in the path", () => {
    const sources = ["/home/dev/app/src/App.tsx", "/home/dev/app/node_modules/a/test/b.js"];

    expect(findDevelopmentSources(sources, "/home/dev/app")).toEqual([]);
  });
});
