/** A `fetch` that sends `bytes` as the body and reports progress, which fetch itself cannot. */
export function uploading(
  bytes: Uint8Array<ArrayBuffer>,
  onProgress: (share: number) => void,
): (request: Request) => Promise<Response> {
  return ({ method, url, headers, signal }) =>
    new Promise((resolve, reject) => {
      const fail = (): void => reject(new Error("The upload did not finish"));
      if (signal.aborted) return fail();
      const sender = new XMLHttpRequest();
      sender.open(method, url);
      headers.forEach((value, name) => sender.setRequestHeader(name, value));
      sender.upload.onprogress = ({ loaded }) => onProgress(loaded / bytes.length);
      sender.onload = () =>
        resolve(new Response(sender.responseText || null, { status: sender.status }));
      sender.onerror = fail;
      sender.ontimeout = fail;
      sender.onabort = fail;
      signal.addEventListener("abort", () => sender.abort());
      sender.send(bytes);
    });
}
