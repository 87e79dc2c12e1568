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
});
