// What a person knows of their own list, with none of the app's code. All words are unique.
export class Oracle {
  /** By row: the words last saved, and any written over them since. */
  rows = new Map();
  /** By row: the day that it was left for next time, and how many recordings had been made then. */
  left = new Map();
  recordings = 0;

  latest = (id) => this.rows.get(id).unsaved ?? this.rows.get(id).saved;

  allWords = () => [...this.rows.values()].flatMap(Object.values).filter(Boolean).sort();

  type(id, unsaved) {
    this.rows.set(id, { ...this.rows.get(id), unsaved });
    if (!this.latest(id)) this.rows.delete(id);
  }

  save = (id) => this.rows.set(id, { saved: this.latest(id) });

  openForm(claimsWholeList, day) {
    return {
      stood: new Map([...this.rows.keys()].map((id) => [id, this.latest(id)])),
      wholeListOn: claimsWholeList ? day : null,
      recordingsBefore: this.recordings,
      choices: new Map(),
    };
  }

  choose(form, id, covers) {
    form.choices.set(id, { covers, words: this.latest(id), recordingsBefore: this.recordings });
  }

  /** Takes note of a recording after which these words are on the list, and names each wrong. */
  record(form, day, remaining) {
    const wrongs = [];
    this.recordings++;
    for (const id of [...this.rows.keys()]) {
      const [words, choice, left] = [this.latest(id), form.choices.get(id), this.left.get(id)];
      if (choice?.covers === false) this.left.set(id, { day, recordings: this.recordings });
      if (remaining.includes(words)) continue;

      const chosen = choice?.covers && choice.words === words;
      if (choice?.covers === false) wrongs.push(`${words} was chosen to stay`);
      if (!chosen && form.stood.get(id) !== words) wrongs.push(`${words} was not in the form`);
      if (left && day <= left.day) {
        const claimedSince = form.wholeListOn === day && form.recordingsBefore >= left.recordings;
        const coveredSince = chosen && choice.recordingsBefore >= left.recordings;
        if (!claimedSince && !coveredSince) wrongs.push(`${words} was left for next time`);
      }
      this.rows.delete(id);
    }
    return wrongs;
  }
}
