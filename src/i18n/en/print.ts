export const print = {
  title: 'Print',
  action: 'Print',
  sharePdf: 'Share PDF',
  layouts: { list: 'List', cards: 'Cards' },
  otherFields: 'Other details',
  paper: {
    title: 'Paper size',
    button: 'Paper size: {{name}}',
    a4: { name: 'A4', dimensions: '210 × 297 mm' },
    letter: { name: 'Letter', dimensions: '8.5 × 11 in' },
  },
  source: {
    change: 'Change what to print',
    chooseBook: 'Print from which book?',
    chooseContacts: 'Print which contacts?',
    wholeBook: 'Whole book',
    selection: 'Selected contacts',
  },
  part: {
    name: 'Part {{position, number}} of {{total, number}}',
    range: 'Contacts {{first, number}} to {{last, number}}',
    choose: 'Choose a part',
    explanation: 'A directory this large prints {{limit, number}} contacts at a time.',
  },
  preview: 'Print preview',
  preparing: 'Preparing the pages…',
  preparingPhotos: 'Preparing photo {{position, number}} of {{total, number}}…',
  empty: {
    title: 'Nothing to print',
    message: '“{{name}}” has no contacts.',
    action: 'Choose a book or group',
  },
  document: {
    kind: 'Directory',
    details: 'Details',
    fileName: '{{name}} directory {{date}}',
  },
} as const;
