// What a person knows of their own list, with none of the app's code. All words are unique.
export class Oracle {
  /** By row: the words last saved, and any written over them since. */
  rows = new Map();
  /** By words: the day that they were typed. */
  writtenOn = new Map();
  addedInModeOn = new Map();
  /** By row: the day of the first recording after it was ticked, or null before that. */
  ticked = new Map();
  lastConfession = '';

  latest = (id) => this.rows.get(id).unsaved ?? this.rows.get(id).saved;

  allWords = () => [...this.rows.values()].flatMap(Object.values).filter(Boolean).sort();

  type(id, unsaved, today) {
    this.rows.set(id, { ...this.rows.get(id), unsaved });
    this.writtenOn.set(unsaved, today);
    if (!this.latest(id)) this.rows.delete(id);
  }

  save = (id) => this.rows.set(id, { saved: this.latest(id) });

  /** `said` has the words that the way in shows to have been confessed on this day. */
  openForm(said, day) {
    return { stood: [...this.rows.keys()].map(this.latest), said, day, covered: new Set() };
  }

  isLeft = (id, day) => this.ticked.has(id) && day <= (this.ticked.get(id) ?? day);

  /** A tap on a row's box. */
  toggle(form, id, day, wasChecked) {
    form.covered.delete(this.latest(id));
    if (!wasChecked) this.ticked.set(id, null);
    else if (this.isLeft(id, day)) this.ticked.delete(id);
    else form.covered.add(this.latest(id));
  }

  fateOf(form, id, day) {
    const words = this.latest(id);
    if (this.isLeft(id, day)) return 'stays: marked';
    if (form.covered.has(words)) return 'goes: chosen';
    if (!form.stood.includes(words)) return 'stays: not in the form';
    if (day === form.day && form.said.includes(words)) return 'goes: said';
    if (day <= this.lastConfession) return 'stays: no new confession';
    if (day <= this.addedInModeOn.get(id)) return 'stays: added in the mode';
    return day < this.writtenOn.get(words) ? 'stays: written later' : 'goes: ordinary';
  }

  /** Takes note of a recording, and gives what became of each row. */
  record(form, day, today) {
    const fates = [...this.rows.keys()].map((id) => {
      const fate = this.fateOf(form, id, day);
      if (fate.startsWith('goes')) this.rows.delete(id);
      if (this.ticked.get(id) === null) this.ticked.set(id, today);
      return fate;
    });
    if (day > this.lastConfession) this.lastConfession = day;
    return fates;
  }
}
