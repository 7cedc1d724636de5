/** The camera, and view capture on iOS, return bare paths; their consumers require URIs. */
export function toFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith('/') ? `file://${encodeURI(pathOrUri)}` : pathOrUri;
}
