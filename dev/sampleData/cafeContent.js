export const LOCATION_NAMES = ['Entrance', 'Kitchen', 'Register', 'Dining room'];

export const STAFF_NAMES = ['A. Staff', 'M. Okafor', 'Y. Tanaka'];

export const ITEMS_BY_FOLDER = {
  opening: [
    { title: 'Turn off the alarm', location: 'Entrance', qrValue: 'ENT-01' },
    { title: 'Restock the hand-wash sink', location: 'Kitchen' },
    { title: 'Walk-in fridge is at 5 °C or below', location: 'Kitchen', qrValue: 'KIT-01' },
    { title: 'Count the till float', location: 'Register' },
    { title: 'Switch on the card reader', location: 'Register' },
    { title: 'Wipe the tables', location: 'Dining room' },
    { title: 'Start the coffee machine', location: 'Kitchen' },
    { title: 'Put out the menu board', location: 'Entrance' },
    { title: 'Unlock the front door', location: 'Entrance' },
    { title: 'Open the terrace parasols', location: 'Entrance', isOnHold: true },
  ],
  closing: [
    { title: 'Bring in the menu board', location: 'Entrance' },
    { title: 'Backflush the coffee machine', location: 'Kitchen' },
    { title: 'Label and date the leftovers', location: 'Kitchen' },
    { title: 'Stack the chairs and mop', location: 'Dining room' },
    { title: 'Print the end-of-day report', location: 'Register' },
    { title: 'Turn off the gas valve', location: 'Kitchen', qrValue: 'KIT-02' },
    { title: 'Lock the cash in the safe', location: 'Register' },
    { title: 'Take out the rubbish', location: 'Kitchen' },
    { title: 'Switch off the lights', location: 'Dining room' },
    { title: 'Lock up and set the alarm', location: 'Entrance' },
  ],
};

export const SAMPLE_QR_ITEMS = Object.values(ITEMS_BY_FOLDER)
  .flat()
  .filter((item) => item.qrValue);

const ACTIONS = ['Check', 'Clean', 'Wipe down', 'Inspect', 'Sanitise', 'Tidy', 'Dust', 'Rinse'];
const POSITIONS = ['front', 'back', 'upper', 'lower', 'corner', 'spare', 'window-side', 'small'];
const FIXTURES = [
  'shelf',
  'pastry case',
  'grinder',
  'ice bin',
  'drip tray',
  'prep table',
  'freezer',
  'water station',
  'tray rack',
  'milk fridge',
  'counter',
  'cutlery drawer',
];

const COMMENTS = [
  'Took longer than usual',
  'Double-checked before leaving',
  'Was already done when I arrived',
  'Needed a second go',
  'Done with the manager',
  'Showed the new starter how',
];

const SUPPLIES = ['Oat milk', 'Decaf', 'Receipt paper', 'Brown sugar', 'Dish soap', 'Rye bread'];
const SUPPLY_STATES = [
  'is running low',
  'is on order',
  'is back in stock',
  'moved to the top shelf',
];
const REMINDERS = [
  'Table 4 wobbles.',
  'A blue umbrella is in lost property.',
  'The grinder is set one step finer.',
  'We need more coins for the till.',
  'The window cleaner comes this week.',
  'A party of eight has booked for lunch.',
  'The dishwasher is slow to drain.',
];

export function createItemTitle(random) {
  return `${random.pickElement(ACTIONS)} the ${random.pickElement(POSITIONS)} ${random.pickElement(FIXTURES)}`;
}

export function createComment(random) {
  return random.pickElement(COMMENTS);
}

export function createNoteText(random) {
  return `${random.pickElement(SUPPLIES)} ${random.pickElement(SUPPLY_STATES)}. ${random.pickElement(REMINDERS)}`;
}
