import { existsSync } from "node:fs";
import path from "node:path";

import { PBXFileReference, PBXGroup, PBXNativeTarget, XcodeProject } from "@bacons/xcode";

import { IOS_DIRECTORY, listIosFiles } from "./ios-files";

const PATH_SETTINGS = ["INFOPLIST_FILE", "CODE_SIGN_ENTITLEMENTS"] as const;

/** Maps each file reference to its absolute path. `pod install` creates the Pods group's files. */
function listFilePaths(group: PBXGroup, parentDirectory: string): [string, string][] {
  const directory = path.join(parentDirectory, group.props.path ?? "");
  return group.props.children.flatMap((child): [string, string][] => {
    if (PBXGroup.is(child)) {
      return child.props.path === "Pods" ? [] : listFilePaths(child, directory);
    }
    return PBXFileReference.is(child) && child.props.sourceTree === "<group>"
      ? [[child.uuid, path.join(directory, child.props.path ?? "")]]
      : [];
  });
}

function listSettingPaths(target: PBXNativeTarget): string[] {
  return target.props.buildConfigurationList.props.buildConfigurations.flatMap(({ props }) =>
    PATH_SETTINGS.map((key) => path.join(IOS_DIRECTORY, String(props.buildSettings[key]))),
  );
}

function listBuildFileIds(target: PBXNativeTarget): (string | undefined)[] {
  return target.props.buildPhases.flatMap((phase) =>
    phase.props.files.map((buildFile) => buildFile.props.fileRef?.uuid),
  );
}

export function checkProject(): string[] {
  const project = XcodeProject.open(path.join(IOS_DIRECTORY, "Lullwing.xcodeproj/project.pbxproj"));
  const { mainGroup, targets } = project.rootObject.props;
  const nativeTargets = targets.filter((target) => PBXNativeTarget.is(target));
  const filePaths = listFilePaths(mainGroup, IOS_DIRECTORY);
  const buildFileIds = new Set(nativeTargets.flatMap(listBuildFileIds));

  const referencedPaths = new Set([
    ...filePaths.map(([, file]) => file),
    ...nativeTargets.flatMap(listSettingPaths),
  ]);
  const builtPaths = filePaths.filter(([id]) => buildFileIds.has(id)).map(([, file]) => file);

  return [
    ...[...referencedPaths]
      .filter((file) => !existsSync(file))
      .map((file) => `${file}: referenced by the Xcode project but missing`),
    ...listIosFiles([".swift", ".mm", ".xcprivacy"])
      .filter((file) => !builtPaths.includes(file))
      .map((file) => `${file}: belongs to no target`),
    ...nativeTargets
      .filter(({ props }) => props.productType === "com.apple.product-type.app-extension")
      .filter(
        ({ props }) => !props.productReference || !buildFileIds.has(props.productReference.uuid),
      )
      .map(({ props }) => `Extension target ${props.name} is not embedded in the app`),
  ];
}
