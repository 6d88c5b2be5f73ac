import type { ConfigPlugin } from 'expo/config-plugins';

const ABOOK_TYPE_IDENTIFIER = 'app.cardshelf.abook';
const ABOOK_TYPE_NAME = 'Cardshelf address book';

const IOS_DOCUMENT_KEYS = {
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: ABOOK_TYPE_NAME,
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Owner',
      LSItemContentTypes: [ABOOK_TYPE_IDENTIFIER],
    },
    {
      CFBundleTypeName: 'Contact list',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: [
        'public.vcard',
        'public.comma-separated-values-text',
        'public.tab-separated-values-text',
        'org.openxmlformats.spreadsheetml.sheet',
      ],
    },
  ],
  UTExportedTypeDeclarations: [
    {
      UTTypeIdentifier: ABOOK_TYPE_IDENTIFIER,
      UTTypeDescription: ABOOK_TYPE_NAME,
      // Not `public.json`, which Mail and Files would preview as text.
      UTTypeConformsTo: ['public.data', 'public.content'],
      UTTypeTagSpecification: { 'public.filename-extension': ['abook'] },
    },
  ],
  // iOS then hands over a copy in Documents/Inbox, so the app never has access to the user's own file.
  LSSupportsOpeningDocumentsInPlace: false,
};

const ANDROID_MIME_TYPES = [
  'text/vcard',
  'text/x-vcard',
  'text/directory',
  'text/csv',
  'text/comma-separated-values',
  'application/csv',
  'text/tab-separated-values',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  // .abook has no registered type, and a content URI often lacks the extension that a path pattern would need.
  'application/json',
  'application/octet-stream',
];

const ANDROID_INTENT_FILTER = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: [{ scheme: 'content' }, ...ANDROID_MIME_TYPES.map((mimeType) => ({ mimeType }))],
};

/** Lists the app under "Open with" for vCard, CSV, TSV, xlsx and .abook files. */
const withContactFileTypes: ConfigPlugin = (config) => ({
  ...config,
  ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...IOS_DOCUMENT_KEYS } },
  android: { ...config.android, intentFilters: [...(config.android?.intentFilters ?? []), ANDROID_INTENT_FILTER] },
});

export default withContactFileTypes;
