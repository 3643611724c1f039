/** Decodes a base64 `data:` URI without `fetch`, which a content security policy can forbid. */
export function decodeDataUri(uri: string): Uint8Array<ArrayBuffer> {
    const binary = atob(uri.slice(uri.indexOf(',') + 1));
    const bytes = new Uint8Array(binary.length);
    for (let index = 0; index < binary.length; index += 1) bytes[index] = binary.charCodeAt(index);
    return bytes;
}

export function encodeDataUri(bytes: Uint8Array, mimeType: string): Promise<string> {
    return new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(reader.result as string);
        reader.onerror = () => reject(new Error(`Encoding ${bytes.length} bytes failed`, { cause: reader.error }));
        reader.readAsDataURL(new Blob([bytes.slice()], { type: mimeType }));
    });
}
