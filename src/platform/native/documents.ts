import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { addEventListener, getInitialURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { DocumentAdapter, IncomingFile } from '../documents';
import type { FileStore } from '../storage';

const FILE_URI_PATTERN = /^(?:file|content):\/\//;

/** iOS reports the same directory as `/var/…` and as `/private/var/…`. */
function resolvePrivateAlias(uri: string): string {
  return uri.replace('file:///private/', 'file:///');
}

/** iOS copies a file that is opened with the app to Documents/Inbox, and leaves its deletion to the app. */
function isInboxCopy(uri: string): boolean {
  return resolvePrivateAlias(uri).startsWith(resolvePrivateAlias(`${Paths.join(Paths.document, 'Inbox')}/`));
}

function createIncomingFile(uri: string, isTemporaryCopy: boolean, displayName?: string): IncomingFile {
  const file = new File(uri);
  return {
    name: displayName ?? file.name,
    // A getter, because the native call can throw. It gives null for a missing file, whose `readBytes` then rejects.
    get byteCount() {
      return file.size ?? 0;
    },
    readBytes: async () => file.bytes(),
    release() {
      if (isTemporaryCopy && file.exists) file.delete();
    },
  };
}

export function createNativeDocuments(files: FileStore): DocumentAdapter {
  let isLaunchUrlHandled = false;
  return {
    async pickFile() {
      // Android can read the picked content URI in place, so a file past the size limit is never copied.
      const copyToCacheDirectory = Platform.OS === 'ios';
      // The picker filters by MIME type, which .abook does not have.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory });
      const asset = assets?.[0];
      return asset ? createIncomingFile(asset.uri, copyToCacheDirectory, asset.name) : null;
    },
    onFileOpened(listener) {
      let isSubscribed = true;
      function reportUrl(url: string | null): void {
        if (url && FILE_URI_PATTERN.test(url)) listener(createIncomingFile(url, isInboxCopy(url)));
      }
      const subscription = addEventListener('url', ({ url }) => reportUrl(url));
      void getInitialURL().then((url) => {
        // The launch URL belongs to the process on iOS. On Android each new activity has its own, and subscribes again.
        if (!isSubscribed || (isLaunchUrlHandled && Platform.OS === 'ios')) return;
        isLaunchUrlHandled = true;
        reportUrl(url);
      });
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
    shareFile: ({ path, mimeType }) => shareAsync(files.getUri(path), { mimeType }),
  };
}
