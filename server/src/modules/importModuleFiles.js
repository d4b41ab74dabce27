import { existsSync, readdirSync } from 'node:fs';

/**
 * Returns the default export of `fileName` from every subdirectory that has one, in alphabetical
 * order. This is how a module's routes.js, jobs.js and commands.js are registered.
 */
export async function importModuleFiles(fileName, directoryUrl = new URL('.', import.meta.url)) {
  const fileUrls = readdirSync(directoryUrl)
    .sort()
    .map((moduleName) => new URL(`${moduleName}/${fileName}`, directoryUrl))
    .filter((fileUrl) => existsSync(fileUrl));
  const namespaces = await Promise.all(fileUrls.map((fileUrl) => import(fileUrl.href)));
  return namespaces.map((namespace) => namespace.default);
}
