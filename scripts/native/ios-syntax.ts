import { readFileSync } from "node:fs";

import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import plist from "plist";

import { listIosFiles } from "./ios-files";

registerDynamicLanguage({ swift });

/** The parser represents a missing token as a zero-width leaf, not as an error node. */
function findInvalidNodes(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === "";
  return node.kind() === "ERROR" || isMissingToken
    ? [node]
    : node.children().flatMap(findInvalidNodes);
}

export function checkSwiftSyntax(): string[] {
  return listIosFiles([".swift"]).flatMap((file) =>
    findInvalidNodes(parse("swift", readFileSync(file, "utf8")).root()).map(
      (node) => `${file}:${node.range().start.line + 1}: invalid Swift syntax`,
    ),
  );
}

function checkFilesParse(extensions: string[], parseText: (text: string) => unknown): string[] {
  return listIosFiles(extensions).flatMap((file) => {
    try {
      parseText(readFileSync(file, "utf8"));
      return [];
    } catch (error) {
      return [`${file}: ${String(error)}`];
    }
  });
}

export function checkResourceSyntax(): string[] {
  return [
    ...checkFilesParse([".plist", ".entitlements", ".xcprivacy"], plist.parse),
    ...checkFilesParse([".json"], JSON.parse),
  ];
}
