import { readFileSync } from 'node:fs';
import path from 'node:path';

export const XCODE_PROJECT_PATH = 'ios/Landfall.xcodeproj/project.pbxproj';
export const TARGET_NAMES = ['Landfall', 'LandfallWidgets'];

const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;
// Xcode indents an object by two tabs and its remaining lines by three or more.
const OBJECT_PATTERN = /^\t\t([0-9A-F]{24}) (.+(?:\n\t\t\t.+)*)/gm;

const objects = Array.from(
  readFileSync(XCODE_PROJECT_PATH, 'utf8').matchAll(OBJECT_PATTERN),
  ([, id, source]) => ({ id, source }),
);

function getObject(id) {
  return objects.find(object => object.id === id);
}

function getProperty(object, key) {
  return object.source.match(new RegExp(`\\b${key} = "?([^;"]*)`))?.[1] ?? '';
}

/** Returns the objects that the property `key` refers to. */
function getReferences(object, key) {
  return (getProperty(object, key).match(OBJECT_ID_PATTERN) ?? []).map(getObject);
}

function getTarget(targetName) {
  return objects
    .filter(object => getProperty(object, 'isa') === 'PBXNativeTarget')
    .find(target => getProperty(target, 'name') === targetName);
}

/** Returns the path of a file reference or group, relative to the repository. */
function resolvePath(object) {
  const group = objects.find(candidate => getReferences(candidate, 'children').includes(object));
  return path.join(group ? resolvePath(group) : 'ios', getProperty(object, 'path'));
}

export function listDanglingIds() {
  return objects
    .flatMap(object => object.source.match(OBJECT_ID_PATTERN) ?? [])
    .filter(id => !getObject(id));
}

export function listDependencyNames(targetName) {
  return getReferences(getTarget(targetName), 'dependencies')
    .flatMap(dependency => getReferences(dependency, 'target'))
    .map(target => getProperty(target, 'name'));
}

/** `phaseType` is 'Sources', 'Resources' or 'CopyFiles'. */
export function listBuildFilePaths(targetName, phaseType) {
  return getReferences(getTarget(targetName), 'buildPhases')
    .filter(phase => getProperty(phase, 'isa') === `PBX${phaseType}BuildPhase`)
    .flatMap(phase => getReferences(phase, 'files'))
    .flatMap(buildFile => getReferences(buildFile, 'fileRef'))
    .map(resolvePath);
}

/** Returns the value of `settingName` in each build configuration of the target. */
export function listBuildSettingValues(targetName, settingName) {
  return getReferences(getTarget(targetName), 'buildConfigurationList')
    .flatMap(configurationList => getReferences(configurationList, 'buildConfigurations'))
    .map(configuration => getProperty(configuration, settingName));
}
