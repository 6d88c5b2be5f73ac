import { screen } from '@testing-library/react-native';
import { pressControl } from '../userActions';

type Label = string | RegExp;

interface NavigationPath {
  /** The labels of the controls to press, starting on Books. */
  presses: Label[];
  /** The label of a control that appears once the destination has loaded. */
  readyLabel: Label;
}

export async function followPath({ presses, readyLabel }: NavigationPath) {
  for (const label of presses) {
    const control = await screen.findByRole(/^(button|tab|radio)$/, { name: label });
    await pressControl(label, control.props.role);
  }
  await screen.findAllByLabelText(readyLabel);
}

const BOOK = /^Work, /;
const CONTACT = [BOOK, /Émile/];
const TOOLS = [BOOK, 'More'];
const PACKAGE = ['More', /^Received/, /^Choir/];
const SEARCH_RESULTS = [BOOK, 'Advanced search', /^Condition 1/, 'is not empty'];
const SELECTION = [...SEARCH_RESULTS, 'Select', 'Select all'];
const MESSAGE = [BOOK, 'Messages', 'Send “New Year”', /^Everyone in this book/];
const PEER = /^Device K7F2/;

export const PATH_BY_ROUTE: Record<string, NavigationPath> = {
  About: { presses: ['Settings', /^About Cardshelf/], readyLabel: 'Back' },
  AdvancedSearch: { presses: SEARCH_RESULTS, readyLabel: /^Annie/ },
  Backups: { presses: ['Backups'], readyLabel: /^Year-end/ },
  Birthdays: { presses: [...TOOLS, /^Birthdays/, 'Whole year'], readyLabel: /^Reminder for/ },
  Books: { presses: [], readyLabel: /^Local, / },
  BulkSend: { presses: MESSAGE, readyLabel: 'Preview' },
  ContactDetail: { presses: CONTACT, readyLabel: 'Call' },
  ContactEditor: { presses: [...CONTACT, 'Edit'], readyLabel: 'Company' },
  Contacts: { presses: [BOOK], readyLabel: /^Annie/ },
  DeviceWrite: { presses: ['Actions for Work', /^Set as local/], readyLabel: /^Replace/ },
  Duplicates: { presses: [...TOOLS, /^Duplicates/], readyLabel: /2 contacts/ },
  FileImport: { presses: ['Import file'], readyLabel: /^E-mail, imported as/ },
  GroupDetail: { presses: [...TOOLS, /^Groups/, /^Team, /], readyLabel: /^Remove .* from group$/ },
  Groups: { presses: [...TOOLS, /^Groups/], readyLabel: /^Team, / },
  Merge: { presses: [...PACKAGE, 'Merge into a book'], readyLabel: 'Merge' },
  MergeDuplicates: { presses: [...TOOLS, /^Duplicates/, /2 contacts/], readyLabel: /Northlight/ },
  MergeSelection: { presses: [...SELECTION, 'More actions', 'Merge into one contact'], readyLabel: 'Merge' },
  Messages: { presses: ['Messages'], readyLabel: /^Invitation/ },
  More: { presses: TOOLS, readyLabel: /^Groups/ },
  Print: { presses: [...TOOLS, /^Print/], readyLabel: 'Share PDF' },
  Received: { presses: ['More', /^Received/], readyLabel: /^Choir/ },
  ReceivedPackage: { presses: PACKAGE, readyLabel: /^Kim/ },
  SendContacts: { presses: [...SELECTION, 'Transfer'], readyLabel: /^Include photos/ },
  Sending: { presses: [BOOK, 'Transfer', 'Find nearby devices', PEER], readyLabel: 'Codes match' },
  Settings: { presses: ['Settings'], readyLabel: 'Reminder time' },
  TemplateEditor: { presses: ['Messages', 'New template'], readyLabel: 'Message' },
  Transfer: { presses: [BOOK, 'Transfer', 'Find nearby devices'], readyLabel: PEER },
  Trash: { presses: ['More', /^Trash/], readyLabel: /^Abe/ },
};

export const PATH_BY_SHEET_OR_STEP: Record<string, NavigationPath> = {
  'an action sheet': { presses: ['Actions for Work'], readyLabel: 'Rename' },
  'a confirmation sheet': { presses: [...CONTACT, 'Move to Trash'], readyLabel: 'Delete' },
  'a prompt sheet': { presses: ['New book'], readyLabel: 'Book name' },
  'an option sheet': { presses: ['Settings', /^Appearance/], readyLabel: 'Dark' },
  'the contact picker': { presses: [...TOOLS, /^Groups/, /^Team, /, 'Add members'], readyLabel: /^Annie/ },
  'the contact preview': { presses: [...PACKAGE, /^Kim/], readyLabel: 'Dismiss' },
  'the export sheet': { presses: ['Actions for Work', 'Export'], readyLabel: /vCard/ },
  'the QR code sheet': { presses: [...CONTACT, 'QR code'], readyLabel: 'Dismiss' },
  'the group shortcuts': { presses: [BOOK, 'Team'], readyLabel: 'Open group' },
  'the selection bar': { presses: SELECTION, readyLabel: 'More actions' },
  'the import warnings': { presses: ['Import file', 'Continue', 'View all'], readyLabel: 'Done' },
  'the import review': { presses: ['Import file', 'Continue'], readyLabel: 'Import 5 contacts' },
  'the message preview': { presses: [...MESSAGE, 'Preview'], readyLabel: /^One by one/ },
  'the sending step': { presses: [...MESSAGE, 'Preview', /^One by one/, 'Start sending'], readyLabel: 'Open SMS' },
  'the Receive panel': { presses: [BOOK, 'Transfer', 'Receive'], readyLabel: /device name/ },
};
