// The headers of the two CSV files, in order. Import knows the app's own files by them.

export const FRAGRANCE_COLUMNS = {
  house: 'House',
  name: 'Name',
  concentration: 'Concentration',
  format: 'Format',
  size: 'Size (ml)',
  status: 'Status',
  acquiredOn: 'Acquired on',
  openedOn: 'Opened on',
  tags: 'Tags',
  notes: 'Notes',
  sprayRate: 'ml per spray',
  createdAt: 'Created at',
  updatedAt: 'Updated at',
  balance: 'Balance (ml)',
  id: 'ID',
  initialAmount: 'Initial amount (ml)',
  rating: 'My rating',
  color: 'Color',
  goneOn: 'Gone on',
  exportedAt: 'Exported at',
  check: 'Check',
} as const;

export const WEAR_COLUMNS = {
  day: 'Date',
  time: 'Time',
  layer1: 'Layer 1',
  layer2: 'Layer 2',
  layer3: 'Layer 3',
  occasion: 'Occasion',
  rating: 'Rating',
  longevityHours: 'Longevity (hours)',
  notes: 'Notes',
  wornAt: 'Worn at',
  id: 'ID',
  layer1Id: 'Layer 1 fragrance ID',
  layer2Id: 'Layer 2 fragrance ID',
  layer3Id: 'Layer 3 fragrance ID',
} as const;

export const TAG_SEPARATOR = ';';
