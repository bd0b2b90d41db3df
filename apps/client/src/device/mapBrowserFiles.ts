import { getMediaKind, type PickedFile } from './mediaPicker';

export function mapBrowserFiles(files: FileList | null | undefined): PickedFile[] {
  return Array.from(files ?? [], (file) => ({
    kind: getMediaKind(file.name),
    uri: URL.createObjectURL(file),
    name: file.name,
  }));
}
