/** What the user expects of the vault, as plain values in memory. Items are keyed by id. */
export class VaultModel {
  items = {};
  backups = [];
  /** Stands for `updatedAt`. */
  stepIndex = 0;

  /** Selects one of the matching items by `index`, or returns undefined when none matches. */
  selectId(index, matchesItem) {
    const ids = Object.keys(this.items).filter((id) => matchesItem(this.items[id]));
    return ids[index % ids.length];
  }

  addItem(id, item) {
    this.items[id] = { isTrashed: false, ...item, editedAt: this.stepIndex };
  }

  updateItem(id, changes) {
    this.addItem(id, { ...this.items[id], ...changes });
  }

  purgeItem(id) {
    delete this.items[id];
    this.clearMissingLinks();
  }

  saveBackup() {
    this.backups.push(structuredClone(this.items));
  }

  replaceFromBackup(backupIndex) {
    this.items = structuredClone(this.backups[backupIndex]);
  }

  mergeBackup(backupIndex) {
    for (const [id, item] of Object.entries(structuredClone(this.backups[backupIndex]))) {
      if (!this.items[id] || this.items[id].editedAt < item.editedAt) this.items[id] = item;
    }
    this.clearMissingLinks();
  }

  getVisibleItems() {
    return Object.fromEntries(Object.entries(this.items).map(([id, { editedAt, ...item }]) => [id, item]));
  }

  clearMissingLinks() {
    for (const item of Object.values(this.items)) {
      if (item.noteId && !this.items[item.noteId]) item.noteId = null;
    }
  }
}
