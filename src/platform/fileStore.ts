export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
}

/**
 * Paths are relative to the documents directory, which iOS moves on update. Every write creates
 * the directories that it needs.
 */
export interface FileStore {
  writeBase64: (path: string, base64: string) => Promise<void>;
  /** Moves a temporary file from the camera or the gallery to `path`. */
  importFile: (sourceUri: string, path: string) => Promise<void>;
  /** Returns the HTTP status. `path` exists afterwards only when the whole body of a 200 arrived. */
  downloadFile: (request: DownloadRequest) => Promise<number>;
  hasFile: (path: string) => Promise<boolean>;
  /** Returns a URI for `<Image>` or the document viewer. It must not be stored. */
  getFileUri: (path: string) => Promise<string>;
  /** Returns a multipart body whose part `file` is the file at `path`. */
  buildUploadBody: (path: string, contentType: string) => Promise<FormData>;
  /** Returns the names of the files in `directory`, or none when it does not exist. */
  listFiles: (directory: string) => Promise<string[]>;
  /** Deletes a file or a directory. A missing path is not an error. */
  deletePath: (path: string) => Promise<void>;
}
