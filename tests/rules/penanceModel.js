// The sequence test's own account of what should be, in plain dates and with none of the app's code.
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

/** The number of the day that is running, which turns at 03:00. */
function runningDay(now = new Date()) {
  return now.getHours() < 3 ? dateOf(now) - 1 : dateOf(now);
}

export function dateOf(now = new Date()) {
  return Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()) / DAY;
}

export const written = (day) => new Date(day * DAY).toISOString().slice(0, 10);

/** A penance's first day begins when it is given. */
export const todayOf = ({ given }) => (given === dateOf() ? given : runningDay());

export const clockAt = (instant) => [new Date(instant).getHours(), new Date(instant).getMinutes()];

/** Today's, even if it has gone by, and those of the next `count` unmarked days. */
function dailyTimes([hour, minute], { marks, given }, count) {
  const times = [];
  for (
    let day = runningDay() - 1;
    times.filter((time) => time > Date.now()).length < count;
    day++
  ) {
    const date = new Date((hour < 3 ? day + 1 : day) * DAY);
    const parts = [date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()];
    const time = new Date(...parts, hour, minute);
    const isOver = day < runningDay() && runningDay(time) < runningDay();
    if (!isOver && !marks.includes(dateOf(time) === given ? given : day)) times.push(+time);
  }
  return times;
}

const isOpen = ({ marks, days }) => marks.length < days;

function alarmsOf(penance) {
  const { reminder, marks, days } = penance;
  const count = Math.max(7, days - marks.length);
  const times = reminder.clock ? dailyTimes(reminder.clock, penance, count) : [reminder.at];
  return times.map((at) => ({ reminder, at }));
}

function reminderAfter(penance, { days, remind, wish }, allowed) {
  const { reminder } = penance;
  if (!remind || (!reminder && !allowed)) return null;
  const chosen = allowed ? wish : null;
  if (days > 1) {
    const clock = chosen?.clock ?? reminder?.clock ?? (reminder ? clockAt(reminder.at) : [19, 0]);
    return String(clock) === String(reminder?.clock) ? reminder : { clock };
  }
  if (chosen) return chosen.at - Date.now() < 5 * MINUTE ? 'refused' : { at: chosen.at };
  if (!reminder) return { at: Date.now() + 60 * MINUTE };
  return reminder.clock ? { at: dailyTimes(reminder.clock, penance, 1).at(-1) } : reminder;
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
    const daysDropped = days === 1 && penance.days > 1;
    if (days > 1 && days !== penance.days && days <= penance.marks.length) return false;
    const marks = daysDropped ? [] : penance.marks;
    const reminder = reminderAfter(penance, form, this.allowed);
    if (reminder === 'refused' || marks.length >= days || !this.hasRoomFor(penance)) return false;
    // The editor asks before it drops them.
    if (daysDropped) penance.finished = penance.finished.filter((day) => day === todayOf(penance));
    Object.assign(penance, { text, days, marks, reminder });
    if (!this.penances.includes(penance)) this.penances.unshift(penance);
    return true;
  }

  mark(penance, day = todayOf(penance)) {
    if (!isOpen(penance) || penance.marks.includes(day)) return;
    Object.assign(penance, { marks: [...penance.marks, day], markedAt: Date.now() });
  }

  finish(penance) {
    const day = todayOf(penance);
    if (!penance.finished.includes(day)) penance.finished = [...penance.finished, day];
    if (penance.text === '') this.mark(penance);
  }

  /** The days whose prayers were finished, and that are neither counted nor answered for. */
  owed(penance) {
    if (penance.days === 1 || !isOpen(penance)) return [];
    return penance.finished.filter(
      (day) => day !== todayOf(penance) && !penance.marks.includes(day),
    );
  }

  decline(penance, day) {
    penance.finished = penance.finished.filter((other) => penance.days > 1 && other !== day);
  }

  yesterday(penance) {
    const day = todayOf(penance) - 1;
    const may = penance.days > 1 && isOpen(penance) && day >= penance.given;
    return may && !penance.marks.includes(day) ? day : undefined;
  }

  undo(penance) {
    if (!this.hasRoomFor(penance)) return false;
    const { marks, text, days } = penance;
    const today = todayOf(penance);
    const day = isOpen(penance) && marks.includes(today) ? today : marks.at(-1);
    penance.marks = marks.filter((other) => other !== day);
    if (text === '' || (days > 1 && day !== today)) this.decline(penance, day);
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
    const date = (day) => day && written(day);
    return {
      penances: this.penances.map((one) => [
        one.text,
        one.days,
        one.marks.map(date),
        date(this.owed(one)[0]),
        date(this.yesterday(one)),
      ]),
      pending: this.alarms.map(({ at }) => at).sort(),
      armed: this.alarms.filter(({ lost }) => !lost).length,
    };
  }
}
