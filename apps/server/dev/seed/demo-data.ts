export const DEMO_PASSWORD = 'fuel-fleet-demo';
export const DEMO_TIME_ZONE = 'America/Toronto';
export const DEMO_ORGANISATION_NAME = 'Sandhu Petroleum Carriers';
export const DEMO_BROKER_NAME = 'Priya Sandhu';

export const DEMO_DRIVER_NAMES = [
  'Marc Tremblay',
  'Ali Hassan',
  'Dana Wright',
  'Harjit Gill',
  'Jo Okafor',
  'Luc Rhéaume',
  'Sam Lee',
  'Tom Brennan',
  'Amélie Côté',
  'Baljinder Dhaliwal',
  'Carlos Medeiros',
  'Devon Campbell',
  'Ewa Kowalski',
  'Farid Rahimi',
  'Gord MacIntyre',
  'Nina Petrović',
  'Owen Maracle',
  'Victor Nguyen',
] as const;

export function buildDemoEmail(fullName: string): string {
  const [firstName = ''] = fullName.normalize('NFD').toLowerCase().split(' ');
  return `${firstName.replace(/[^a-z]/g, '')}@demo.example`;
}

export const DEMO_ZONE_NAMES = ['GTA West', 'GTA East', 'Hamilton', 'Niagara', 'Waterloo', 'Simcoe'];

export const DEMO_COMPANY_NAMES = ['Lakeshore Fuels', 'Northway Gas', 'Trillium Energy', 'Escarpment Co-op'];

export const DEMO_TERMINALS = [
  { name: 'Oakville', city: 'Oakville', zoneName: 'GTA West' },
  { name: 'North York', city: 'Toronto', zoneName: 'GTA East' },
  { name: 'Hamilton', city: 'Hamilton', zoneName: 'Hamilton' },
  { name: 'Nanticoke', city: 'Nanticoke', zoneName: 'Niagara' },
];

export const DEMO_CITIES = [
  {
    city: 'Mississauga',
    zoneName: 'GTA West',
    stationNames: ['Dixie & Derry', 'Hurontario', 'Erin Mills', 'Mavis Road', 'Port Credit'],
  },
  {
    city: 'Brampton',
    zoneName: 'GTA West',
    stationNames: ['Queen & Airport', 'Bovaird Drive', 'Steeles & Torbram', 'Mayfield Road', 'Chinguacousy'],
  },
  {
    city: 'Burlington',
    zoneName: 'GTA West',
    stationNames: ['Guelph Line', 'Appleby Line', 'Brant Street', 'Plains Road', 'Walkers Line'],
  },
  {
    city: 'Pickering',
    zoneName: 'GTA East',
    stationNames: ['Kingston Road', 'Brock Road', 'Whites Road', 'Bayly Street', 'Taunton Road'],
  },
  {
    city: 'Richmond Hill',
    zoneName: 'GTA East',
    stationNames: ['Yonge & Elgin', 'Major Mackenzie', 'Bayview & 16th', 'Leslie Street', 'Oak Ridges'],
  },
  {
    city: 'Hamilton',
    zoneName: 'Hamilton',
    stationNames: ['Upper James', 'Barton Street', 'Centennial Parkway', 'Mohawk Road', 'Rymal Road'],
  },
  {
    city: 'Brantford',
    zoneName: 'Hamilton',
    stationNames: ['King George Road', 'Colborne Street', 'Garden Avenue', 'Lynden Road', 'Paris Road'],
  },
  {
    city: 'St. Catharines',
    zoneName: 'Niagara',
    stationNames: ['Ontario Street', 'Glendale Avenue', 'Lake Street', 'Fourth Avenue', 'Bunting Road'],
  },
  {
    city: 'Cambridge',
    zoneName: 'Waterloo',
    stationNames: ['Hespeler Road', 'Franklin Boulevard', 'Townline Road', 'Eagle Street', 'Pinebush Road'],
  },
  {
    city: 'Kitchener',
    zoneName: 'Waterloo',
    stationNames: ['Victoria Street', 'Fairway Road', 'Homer Watson', 'Highland Road', 'Ottawa & Strasburg'],
  },
  {
    city: 'Barrie',
    zoneName: 'Simcoe',
    stationNames: ['Mapleview', 'Bayfield Street', 'Essa Road', 'Dunlop Street', 'Big Bay Point'],
  },
  {
    city: 'Orillia',
    zoneName: 'Simcoe',
    stationNames: ['Memorial Avenue', 'Atherley Road', 'Coldwater Road', 'West Ridge', 'Laclie Street'],
  },
];
