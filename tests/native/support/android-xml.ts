import { readText } from './project-files';

export const MAIN_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const RESOURCE_DIRECTORY = 'android/app/src/main/res';

export function readXmlWithoutComments(filePath: string): string {
  return readText(filePath).replace(/<!--.*?-->/gs, '');
}

/** Returns the attributes of each `tagName` element, in document order. */
export function findElements(xml: string, tagName: string): Record<string, string>[] {
  return [...xml.matchAll(new RegExp(`<${tagName}\\s[^>]*>`, 'g'))].map(([startTag]) => {
    const attributes = [...startTag.matchAll(/([\w:]+)="([^"]*)"/g)];
    return Object.fromEntries(attributes.map(([, name, value]) => [name, value]));
  });
}
