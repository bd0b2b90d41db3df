// The Content-Disposition header of a download (RFC 6266). `filename*` holds the real name, `filename` an ASCII form.

export function createAttachmentHeader(fileName: string): string {
  const asciiName = fileName.replace(/[^\w .()-]/g, '_');
  const encodedName = encodeURIComponent(fileName).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
  return `attachment; filename="${asciiName}"; filename*=UTF-8''${encodedName}`;
}

export function getAttachmentFileName(response: Response): string {
  const encodedName = response.headers.get('content-disposition')?.split("filename*=UTF-8''")[1];
  if (encodedName === undefined) {
    throw new Error('content-disposition has no filename* parameter');
  }
  return decodeURIComponent(encodedName);
}
