// The sequence test's own account of what should be, in plain dates and with none of the app's code.
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

/** The number of the day that is running, which turns at 03:00. */
export function runningDay(now = new Date()) {
  return now.getHours() < 3 ? dateOf(now) - 1 : dateOf(now);
}

export function dateOf(now = new Date()) {
  return Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()) / DAY;
}

export const written = (day) => new Date(day * DAY).toISOString().slice(0, 10);

export const clockAt = (instant) => [new Date(instant).getHours(), new Date(instant).getMinutes()];

/** Today's, even if it has gone by, and those of the next `count` unmarked days. */
function dailyTimes([hour, minute], { lastMark }, count) {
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
    if (!isOver && day > lastMark) times.push(+time);
  }
  return times;
}

const isOpen = ({ done, days }) => done < days;

function alarmsOf(penance) {
  const { reminder, done, days } = penance;
  const count = Math.max(7, days - done);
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

  mayMark = (penance) => isOpen(penance) && runningDay() > penance.lastMark;

  /** Returns whether the form is accepted. */
  save(penance, form) {
    const { days, text } = form;
    const isMadeSingle = days === 1 && penance.days > 1;
    const reopens = penance.done >= days && !isMadeSingle && !penance.text.includes(text);
    const done = isMadeSingle ? 0 : reopens ? days - 1 : Math.min(days, penance.done);
    const reminder = reminderAfter(penance, form, this.allowed);
    if (reminder === 'refused' || (done < days && !this.hasRoomFor(penance))) return false;
    if (days > 1 !== penance.days > 1) penance.reachedEnd = null;
    if (reopens && !this.mayMark(penance)) penance.reachedEnd = days > 1 ? runningDay() : null;
    this.recount(penance, { days, done, ...((reopens || isMadeSingle) && { lastMark: 0 }) });
    Object.assign(penance, { text, reminder });
    if (!this.penances.includes(penance)) this.penances.unshift(penance);
    return true;
  }

  /** Keeps what the person saw just before the act that finishes a penance. */
  recount(penance, change) {
    const { days, done, lastMark } = penance;
    if (isOpen(penance))
      Object.assign(penance, { saw: { days, done, lastMark }, doneAt: Date.now() });
    Object.assign(penance, change);
  }

  mark(penance, day = runningDay()) {
    if (!isOpen(penance) || day <= penance.lastMark) return;
    if (penance.reachedEnd !== day) penance.reachedEnd = null;
    this.recount(penance, { done: penance.done + 1, lastMark: day });
  }

  setCount(penance, done) {
    const addsToday =
      done > penance.done && this.mayMark(penance) && penance.reachedEnd === runningDay();
    this.recount(penance, { done, lastMark: addsToday ? runningDay() : done && penance.lastMark });
    if (isOpen(penance)) penance.reachedEnd = null;
  }

  /** The day whose last prayer was reached, if it is neither counted nor answered for. */
  owed(penance) {
    const { days, reachedEnd, lastMark } = penance;
    const isAsked = days > 1 && isOpen(penance) && reachedEnd > lastMark;
    return isAsked && reachedEnd < runningDay() ? reachedEnd : null;
  }

  /** What the card offers. */
  offers(penance) {
    if (this.owed(penance)) return 'question';
    return this.mayMark(penance) ? 'mark' : 'undo';
  }

  undo(penance) {
    if (!this.hasRoomFor(penance)) return false;
    Object.assign(penance, isOpen(penance) ? { done: penance.done - 1, lastMark: 0 } : penance.saw);
    return true;
  }

  remove(penance) {
    this.penances = this.penances.filter((other) => other !== penance);
  }

  sweep() {
    const stays = (penance) =>
      isOpen(penance) || penance.draft || Date.now() - penance.doneAt < 10 * MINUTE;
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
        one.done,
        date(this.owed(one)),
        one.draft?.forModel.text,
      ]),
      pending: this.alarms.map(({ at }) => at).sort(),
      armed: this.alarms.filter(({ lost }) => !lost).length,
    };
  }
}
