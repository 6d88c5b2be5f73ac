export const fileExport = {
  title: 'Export as a file',
  formats: {
    abook: { name: 'Cardshelf backup', hint: 'Everything, to open in Cardshelf' },
    vcf: { name: 'vCard', hint: 'For any phone, Google or Outlook' },
    csv: { name: 'CSV', hint: 'For Excel, without photos' },
  },
  mail: 'E-mail',
  mailHint: 'Attach it to a new e-mail',
  mailUnavailable: 'No mail app is set up on this phone.',
  share: 'Message or share',
  shareHint: 'Any app, or a nearby device',
  mailSubject: 'Contacts from Cardshelf',
  mailBody: 'Open the attached file to import these contacts.',
  mailSent: 'E-mail sent',
  preparing: 'Preparing the file',
  part: {
    title: 'Part {{position, number}} of {{total, number}}',
    message: 'These contacts are too large for one file. Send every part to keep all of them.',
  },
  qrCode: {
    label: 'QR code for {{name}}',
    hint: 'Scan it with any phone’s camera. The code leaves out notes and the photo.',
    shortened: 'To keep it easy to scan, the code holds only the name, company, phones and e-mails.',
    tooLong: 'This contact has too many details for a QR code. You can share it as a file instead.',
    fileHint: 'Sends a vCard with the photo, without notes.',
  },
} as const;
