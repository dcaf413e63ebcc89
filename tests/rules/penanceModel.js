// The sequence test's own account of what should be, in plain dates and with none of the app's code.
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

/** The number of the day that is running, which turns at 03:00. */
function runningDay() {
  const now = new Date();
  const date = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()) / DAY;
  return now.getHours() < 3 ? date - 1 : date;
}

export const clockAt = (instant) => [new Date(instant).getHours(), new Date(instant).getMinutes()];

/** Today's, even if it has gone by, and those of the next `count` unmarked days. */
function dailyTimes([hour, minute], marks, count) {
  const times = [];
  for (let day = runningDay(); times.filter((time) => time > Date.now()).length < count; day++) {
    const date = new Date((hour < 3 ? day + 1 : day) * DAY);
    const parts = [date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()];
    if (!marks.includes(day)) times.push(+new Date(...parts, hour, minute));
  }
  return times;
}

const isOpen = ({ marks, days }) => marks.length < days;

function alarmsOf({ reminder, marks, days }) {
  const count = Math.max(7, days - marks.length);
  const times = reminder.clock ? dailyTimes(reminder.clock, marks, count) : [reminder.at];
  return times.map((at) => ({ reminder, at }));
}

function reminderAfter({ reminder, marks }, { days, remind, wish }, allowed) {
  if (!remind || (!reminder && !allowed)) return null;
  const chosen = allowed ? wish : null;
  if (days > 1) {
    const clock =
      chosen?.clock ?? reminder?.clock ?? clockAt(reminder?.at ?? Date.now() + 60 * MINUTE);
    return String(clock) === String(reminder?.clock) ? reminder : { clock };
  }
  if (chosen) return chosen.at - Date.now() < 5 * MINUTE ? 'refused' : { at: chosen.at };
  if (!reminder) return { at: Date.now() + 60 * MINUTE };
  return reminder.clock ? { at: dailyTimes(reminder.clock, marks, 1).at(-1) } : reminder;
}

export class Model {
  /** Newest first. */
  penances = [];
  /** What the phone lists as pending. */
  alarms = [];
  allowed = true;
  failing = false;

  hasRoomFor(penance) {
    return this.penances.filter((other) => other !== penance && isOpen(other)).length < 20;
  }

  /** Returns whether the form is accepted. */
  save(penance, form) {
    const { days, text } = form;
    if (days > 1 && days !== penance.days && days <= penance.marks.length) return false;
    const marks = days === 1 && penance.days > 1 ? [] : penance.marks;
    const reminder = reminderAfter(penance, form, this.allowed);
    if (reminder === 'refused' || (marks.length < days && !this.hasRoomFor(penance))) return false;
    Object.assign(penance, { text, days, marks, reminder });
    if (!this.penances.includes(penance)) this.penances.unshift(penance);
    return true;
  }

  mark(penance) {
    if (!isOpen(penance) || penance.marks.includes(runningDay())) return;
    Object.assign(penance, { marks: [...penance.marks, runningDay()], markedAt: Date.now() });
  }

  undo(penance) {
    if (!this.hasRoomFor(penance)) return false;
    const { marks } = penance;
    const day = isOpen(penance) && marks.includes(runningDay()) ? runningDay() : marks.at(-1);
    penance.marks = marks.filter((other) => other !== day);
    return true;
  }

  remove(penance) {
    this.penances = this.penances.filter((other) => other !== penance);
  }

  sweep() {
    const stays = (penance) => isOpen(penance) || Date.now() - penance.markedAt < 10 * MINUTE;
    this.penances = this.penances.filter(stays);
  }

  sync() {
    const all = this.penances.filter((one) => one.reminder && isOpen(one)).flatMap(alarmsOf);
    const ahead = all.filter(({ at }) => this.allowed && at > Date.now());
    const wanted = [
      ...ahead.filter(({ reminder }) => !reminder.clock),
      ...ahead.filter(({ reminder }) => reminder.clock).sort((a, b) => a.at - b.at),
    ].slice(0, 60);
    const due = all.filter(({ at }) => at <= Date.now());
    const among = (list) =>
      this.alarms.filter((a) => list.some((b) => a.reminder === b.reminder && a.at === b.at));
    this.alarms = [...among(due), ...(this.failing ? among(wanted) : wanted)];
  }

  deliver(lateBy) {
    this.alarms = this.alarms.filter(({ at, lost }) => lost || at + lateBy > Date.now());
  }

  forceStop() {
    for (const alarm of this.alarms) alarm.lost = true;
  }

  summary() {
    const date = (day) => new Date(day * DAY).toISOString().slice(0, 10);
    return {
      penances: this.penances.map(({ text, days, marks }) => [text, days, marks.map(date)]),
      pending: this.alarms.map(({ at }) => at).sort(),
      armed: this.alarms.filter(({ lost }) => !lost).length,
    };
  }
}
