import licences from "../../assets/licences.json";
import manifest from "../../package.json";
import { buildLicenceList } from "../../scripts/licences";

describe("assets/licences.json", () => {
  it('matches the installed packages; run "npm run generate:licences" if it does not', () => {
    expect(licences).toEqual(buildLicenceList(process.cwd()));
  });

  it("lists the fonts and every production dependency", () => {
    const names = licences.packages.map(({ name }) => name);

    expect(names).toEqual(
      expect.arrayContaining([
        "Nunito",
        "Material Design Icons",
        ...Object.keys(manifest.dependencies),
      ]),
    );
  });

  it("gives a native library its own copyright and its licence's text", () => {
    const { copyright, textIndex } = licences.packages.find(({ name }) => name === "glog")!;

    expect(copyright).toContain("Google Inc.");
    expect(licences.texts[textIndex]).toContain(
      "Redistribution and use in source and binary forms",
    );
  });

  it("takes no sentence of a licence for a copyright line", () => {
    const { copyright } = licences.packages.find(({ licence }) => licence === "CC0-1.0")!;

    expect(copyright).toBe("");
  });

  it("keeps clause 4(c) in the text of the Apache licence", () => {
    const { textIndex } = licences.packages.find(({ licence }) => licence === "Apache-2.0")!;

    expect(licences.texts[textIndex]).toContain("(c) You must retain");
  });
});
