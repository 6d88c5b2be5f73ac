import type { Feature } from '../../navigation/feature';
import { MessagesLifecycle } from './components/MessagesLifecycle';
import { BulkSendScreen } from './screens/BulkSendScreen';
import { MessagesScreen } from './screens/MessagesScreen';
import { TemplateEditorScreen } from './screens/TemplateEditorScreen';

export const messagesFeature: Feature = {
  tabScreens: { Messages: MessagesScreen },
  flowScreens: { TemplateEditor: TemplateEditorScreen, BulkSend: BulkSendScreen },
  Lifecycle: MessagesLifecycle,
};
