import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { readText } from './project-files';

/** The fields of a pbxproj object that the tests read. Lists hold object ids. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  dependencies?: string[];
  target?: string;
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Record<string, unknown>;
}

const { objects, rootObject } = parse(readText('ios/Spinery.xcodeproj/project.pbxproj')) as {
  objects: Record<string, ProjectObject>;
  rootObject: string;
};

function getObject(id: string | undefined): ProjectObject {
  const object = objects[id ?? ''];
  if (!object) {
    throw new Error(`project.pbxproj has no object with id ${id}`);
  }
  return object;
}

function getObjects(ids: string[] = []): ProjectObject[] {
  return ids.map(getObject);
}

function getTarget(targetName: string): ProjectObject {
  const target = Object.values(objects).find(
    (object) => object.isa === 'PBXNativeTarget' && object.name === targetName,
  );
  if (!target) {
    throw new Error(`project.pbxproj has no target named ${targetName}`);
  }
  return target;
}

/** Resolves a file or group through its parent groups, relative to the project root. */
function resolvePath(id = ''): string {
  const parentId = Object.keys(objects).find((key) => objects[key]?.children?.includes(id));
  return path.posix.join(parentId ? resolvePath(parentId) : 'ios', getObject(id).path ?? '');
}

export function listPhaseFiles(
  targetName: string,
  phaseName: 'Sources' | 'Resources' | 'CopyFiles',
): string[] {
  return getObjects(getTarget(targetName).buildPhases)
    .filter((phase) => phase.isa === `PBX${phaseName}BuildPhase`)
    .flatMap((phase) => getObjects(phase.files))
    .map((buildFile) => resolvePath(buildFile.fileRef))
    .sort();
}

export function listDependencyNames(targetName: string): (string | undefined)[] {
  return getObjects(getTarget(targetName).dependencies).map(({ target }) => getObject(target).name);
}

/** Returns the target's settings merged over the project's. */
export function getBuildSettings(
  targetName: string,
  configurationName: string,
): Record<string, unknown> {
  const [projectSettings, targetSettings] = [getObject(rootObject), getTarget(targetName)].map(
    (owner) =>
      getObjects(getObject(owner.buildConfigurationList).buildConfigurations).find(
        (configuration) => configuration.name === configurationName,
      )?.buildSettings,
  );
  return { ...projectSettings, ...targetSettings };
}
