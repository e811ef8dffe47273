function convertToIncomingFile({ name, bytes, sizeBytes = bytes.length }) {
  return {
    name,
    sizeBytes,
    readBytes: async () => bytes,
    deleteCopy: async () => undefined,
  };
}

/** A file is `{ name, bytes }`. */
export class FakeImportReader {
  clipboardText = '';
  pickedFile = null;
  sharedText = null;
  filesByUri = new Map();

  readClipboard = async () => this.clipboardText;
  pickFile = async () =>
    this.pickedFile && convertToIncomingFile(this.pickedFile);
  openFile = (uri) => convertToIncomingFile(this.filesByUri.get(uri));
  takeSharedItem = () => this.sharedText;
}
