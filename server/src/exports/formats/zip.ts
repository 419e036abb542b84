export interface ZipEntry {
  path: string;
  chunks: Iterable<string> | AsyncIterable<string>;
}

/** Compresses a chunk only when the consumer asks for more, so memory does not grow with the archive. */
export async function* writeZip(entries: ZipEntry[]): AsyncGenerator<Uint8Array> {
  const { Zip, ZipDeflate } = await import('fflate');
  const output: Uint8Array[] = [];
  // `ZipDeflate` calls back synchronously, from `push` and `end`.
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    output.push(bytes);
  });
  for (const { path, chunks } of entries) {
    const file = new ZipDeflate(path, { level: 1 });
    zip.add(file);
    for await (const chunk of chunks) {
      file.push(Buffer.from(chunk));
      yield* output.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* output;
}
