export const DEMO_MECHANIC_NAME = 'Gus Papadakis';

export interface DemoMessage {
  sender: 'broker' | 'member';
  ageMinutes: number;
  text: string;
  isUnread?: boolean;
}

/** One conversation for each driver after the first, in the order of DEMO_DRIVER_NAMES. */
export const DEMO_DRIVER_CONVERSATIONS: DemoMessage[][] = [
  [
    { sender: 'broker', ageMinutes: 190, text: 'Can you fit in one more to Brampton?' },
    { sender: 'member', ageMinutes: 14, text: 'Yes, after this drop.', isUnread: true },
    {
      sender: 'member',
      ageMinutes: 12,
      text: 'Their premium tank only has room for 9,000 L. Split it?',
      isUnread: true,
    },
  ],
  [
    { sender: 'member', ageMinutes: 125, text: 'The ABS light came on again on the 403.' },
    { sender: 'broker', ageMinutes: 118, text: 'Thanks. I’ve asked Gus to look at it after your shift.' },
  ],
  [
    {
      sender: 'member',
      ageMinutes: 33,
      text: 'A car is parked on the fill pipes. Waiting for the owner.',
      isUnread: true,
    },
  ],
  [
    { sender: 'broker', ageMinutes: 1500, text: 'Your new rack card is at the office.' },
    { sender: 'member', ageMinutes: 1440, text: 'Got it, thanks.' },
  ],
  [
    { sender: 'member', ageMinutes: 4400, text: 'Highway 400 is slow north of Barrie. About 45 minutes behind.' },
    { sender: 'broker', ageMinutes: 4390, text: 'No rush. I’ll call the station.' },
  ],
];

export const DEMO_MECHANIC_CONVERSATION: DemoMessage[] = [
  { sender: 'member', ageMinutes: 1600, text: 'The gasket is in. I can fit it whenever the truck is back.' },
  {
    sender: 'broker',
    ageMinutes: 110,
    text: 'Dana’s ABS light is on again. Can you look at that too?',
    isUnread: true,
  },
];
