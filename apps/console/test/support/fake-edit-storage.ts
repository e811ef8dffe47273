export class FakeEditStorage {
  edits = [];

  async loadEdits() {
    return this.edits;
  }

  saveEdits(edits) {
    this.edits = [...this.edits, ...edits];
  }

  deleteEdit({ id, updatedAt }) {
    this.edits = this.edits.filter(
      (edit) => edit.id !== id || edit.updatedAt !== updatedAt
    );
  }
}
