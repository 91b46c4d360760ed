import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { isSunday } from 'date-fns/isSunday';
import { max } from 'date-fns/max';
import { previousWednesday } from 'date-fns/previousWednesday';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { subMonths } from 'date-fns/subMonths';

import { toLocalDate } from '../../src/domain/dates';
import { createNoteText } from './cafeContent';
import { createHistoryFactories } from './createHistoryFactories';
import { createRandom } from './createRandom';
import { createSetupRecords } from './createSetupRecords';

export const SAMPLE_PIN = '1234';

const SEED = 20270112;
const START_TIMES = { opening: { hours: 7, minutes: 55 }, closing: { hours: 21, minutes: 35 } };
const CHECKLIST_DURATION_SECONDS = 25 * 60;
const MISSED_PROBABILITY = 0.03;
const PARTIAL_PROBABILITY = 0.06;
const NOTE_PROBABILITY = 0.3;

/** The checks in today's opening list. A `comment` marks the item Needs attention. */
const CHECKS_TODAY = [
  { itemIndex: 0, minutesAgo: 19 },
  { itemIndex: 1, minutesAgo: 13, comment: 'Out of paper towels' },
  { itemIndex: 3, minutesAgo: 10 },
  { itemIndex: 5, minutesAgo: 6 },
  { itemIndex: 6, minutesAgo: 4 },
  { itemIndex: 7, minutesAgo: 1 },
];

function pickOutcome(random) {
  if (random.isHit(MISSED_PROBABILITY)) return 'missed';
  return random.isHit(PARTIAL_PROBABILITY) ? 'partial' : 'registered';
}

function createPastChecklist({ random, factories, getItems }, day, folder, outcome) {
  if (outcome === 'missed') return [];

  const items = getItems(folder);
  const checkedCount =
    outcome === 'partial' ? 1 + random.getInteger(items.length - 1) : items.length;
  const startTime = addMinutes(set(day, START_TIMES[folder]), random.getInteger(20));
  const getCheckTime = (index) =>
    addSeconds(startTime, (index * CHECKLIST_DURATION_SECONDS) / items.length);
  const itemStates = Object.fromEntries(
    items
      .slice(0, checkedCount)
      .map((item, index) => [item.id, factories.createDoneState(item, getCheckTime(index))]),
  );
  const time = getCheckTime(checkedCount);

  if (outcome === 'partial') return [factories.createSession({ day, folder, itemStates, time })];
  return [
    factories.createSession({ day, folder, itemStates: {}, time }),
    factories.createCompletionRecord({ folder, items, itemStates, time }),
  ];
}

function createPastDay(context, day) {
  const { random, factories } = context;
  const records = Object.keys(START_TIMES).flatMap((folder) =>
    createPastChecklist(context, day, folder, pickOutcome(random)),
  );
  if (random.isHit(NOTE_PROBABILITY)) {
    const time = set(day, { hours: 9 + random.getInteger(12), minutes: random.getInteger(60) });
    records.push(factories.createNote({ text: createNoteText(random), time }));
  }
  return records;
}

function createLastOpenDay(context, day) {
  return [
    ...createPastChecklist(context, day, 'opening', 'registered'),
    ...createPastChecklist(context, day, 'closing', 'registered'),
    context.factories.createNote({
      text: 'Milk delivery comes at 07:30 tomorrow.',
      time: set(day, { hours: 21, minutes: 48 }),
      staffMember: context.staff[1],
    }),
  ];
}

function createToday({ factories, getItems, staff }, now) {
  const getPastTime = (minutesAgo) => max([startOfDay(now), subMinutes(now, minutesAgo)]);
  const items = getItems('opening');
  const itemStates = {};
  for (const { itemIndex, minutesAgo, comment } of CHECKS_TODAY) {
    const item = items[itemIndex];
    const doneState = {
      ...factories.createDoneState(item, getPastTime(minutesAgo)),
      comment: null,
    };
    itemStates[item.id] = comment
      ? { ...doneState, status: 'attention', comment, confirmationMethod: null }
      : doneState;
  }
  return [
    factories.createSession({ day: now, folder: 'opening', itemStates, time: getPastTime(1) }),
    factories.createNote({
      text: 'Paper towels are on order.',
      time: getPastTime(12),
      staffMember: staff[0],
    }),
  ];
}

/**
 * Returns the records of a café with `itemCount` items in each folder (10 or more), `monthCount`
 * months of history before `now`, and today's opening list partly done. The same arguments give
 * the same records.
 */
export function createSampleCafe({ now = new Date(), itemCount = 10, monthCount = 2 } = {}) {
  const random = createRandom(SEED);
  const firstDay = subMonths(startOfDay(now), monthCount);
  const { locations, items, staff, settings, closedDate } = createSetupRecords({
    random,
    itemCount,
    closedDate: toLocalDate(previousWednesday(subDays(now, 3))),
    updatedAt: firstDay.toISOString(),
  });
  const context = {
    random,
    staff,
    factories: createHistoryFactories({ random, locations, staff }),
    getItems: (folder) => items.filter((item) => item.folder === folder && item.active),
  };
  const openDays = eachDayOfInterval({ start: firstDay, end: subDays(now, 1) }).filter(
    (day) => !isSunday(day) && toLocalDate(day) !== closedDate.date,
  );

  return [
    settings,
    closedDate,
    ...locations,
    ...staff,
    ...items,
    ...openDays.slice(0, -1).flatMap((day) => createPastDay(context, day)),
    ...createLastOpenDay(context, openDays.at(-1)),
    ...createToday(context, now),
  ];
}
